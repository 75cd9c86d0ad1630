// Matches cue phrases against tokens.
//
// A phrase list is separated by commas or line breaks. Each phrase is a regular expression over folded
// words, in which `*` matches the rest of a word. Any other token is written as its kind and its case,
// if it has one: `<customer>`, `<customer>:dative`, or `<customer>*` for any case.
const MAX_PHRASE_TOKENS = 7;

function formatToken({kind, text, grammaticalCase = 'nominative'}) {
  if (kind === 'word') {
    return text;
  }
  return grammaticalCase === 'nominative'
    ? `<${kind}>`
    : `<${kind}>:${grammaticalCase}`;
}

const formatTokens = tokens => tokens.map(formatToken).join(' ');
const countWords = text => (text ? text.split(' ').length : 0);

export const splitWords = list => list.trim().split(/\s+/);

export function definePhrases(list) {
  const source = list
    .trim()
    .split(/,\s+|\s*\n\s*/)
    .sort((first, second) => countWords(second) - countWords(first))
    .join('|')
    .replace(/\*/g, '\\S*');
  return {
    anywhere: new RegExp(`(?:^| )(${source})(?= |$)`),
    atStart: new RegExp(`^(${source})(?= |$)`),
    atEnd: new RegExp(`(?:^| )(${source})$`),
  };
}

export const containsPhrase = (tokens, phrases) =>
  phrases.anywhere.test(formatTokens(tokens));

/** Returns the token count of the phrase that starts at `index`, or 0. */
export function matchPhraseAt(tokens, index, phrases) {
  const text = formatTokens(tokens.slice(index, index + MAX_PHRASE_TOKENS));
  return countWords(phrases.atStart.exec(text)?.[1]);
}

/** Returns the token count of the phrase that ends just before `index`, or 0. */
export function matchPhraseBefore(tokens, index, phrases) {
  const text = formatTokens(
    tokens.slice(Math.max(index - MAX_PHRASE_TOKENS, 0), index),
  );
  return countWords(phrases.atEnd.exec(text)?.[1]);
}

/** Returns the index after the optional phrase at `index`. */
export const skipPhrase = (tokens, index, phrases) =>
  index + matchPhraseAt(tokens, index, phrases);

/** Whether a phrase of `before` precedes the tokens from `start` to `end`, or a phrase of `after` follows them. */
export const hasAdjacentPhrase = (
  tokens,
  {before, after},
  start,
  end = start + 1,
) =>
  matchPhraseBefore(tokens, start, before) > 0 ||
  matchPhraseAt(tokens, end, after) > 0;
