/**
 * Scans left to right and replaces each span that `readSpan(tokens, index)` recognizes.
 * `readSpan` returns the new token with the exclusive `end` index of its span, or a falsy value.
 */
export function replaceSpans(tokens, readSpan) {
  const result = [];
  let index = 0;
  while (index < tokens.length) {
    const {end = index + 1, ...token} =
      readSpan(tokens, index) || tokens[index];
    result.push(token);
    index = end;
  }
  return result;
}

export const filterByKind = (tokens, kind) =>
  tokens.filter(token => token.kind === kind);

export const hasKind = (tokens, kind) =>
  tokens.some(token => token.kind === kind);

/** Returns the value that all `values` share. Conflicting values give undefined, never a guess. */
export const getUniqueValue = values =>
  new Set(values).size === 1 ? values[0] : undefined;

/** Returns the id of the one customer, driver or vehicle that the tokens name. */
export const findRecordId = (tokens, kind) =>
  getUniqueValue(filterByKind(tokens, kind).map(({record}) => record?.id));
