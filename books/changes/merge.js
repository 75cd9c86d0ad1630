// Three-way merge of an edit into a record that someone else may have changed meanwhile.
import isEqual from 'fast-deep-equal';

const toNullWhenEmpty = value =>
  value === undefined || value === '' ? null : value;

const isSameValue = (first, second) =>
  isEqual(toNullWhenEmpty(first), toNullWhenEmpty(second));

/** Returns {fields, base}: the values of `edited` that differ from `original`, and their originals. */
export function diffFields(original, edited) {
  const names = Object.keys(edited).filter(
    name => !isSameValue(original[name], edited[name]),
  );
  const pickValues = source =>
    Object.fromEntries(names.map(name => [name, source[name] ?? null]));
  return {fields: pickValues(edited), base: pickValues(original)};
}

export const isEmptyEdit = ({fields}) => Object.keys(fields).length === 0;

const listConflictingFields = (current, fields, base) =>
  Object.keys(fields).filter(
    name =>
      Object.hasOwn(base, name) &&
      !isSameValue(current[name], base[name]) &&
      !isSameValue(current[name], fields[name]),
  );

// A line is always sent whole, so a field that it omits has been cleared.
function diffLine(original, edited) {
  const clearedFields = Object.fromEntries(
    Object.keys(original).map(name => [name, null]),
  );
  return diffFields(original, {...clearedFields, ...edited});
}

const isSameLine = (first, second) =>
  first && second ? isEmptyEdit(diffLine(first, second)) : first === second;

/** Merges one line. An undefined version means that the line is absent on that side. */
function mergeLine(currentLine, editedLine, baseLine) {
  if (isSameLine(editedLine, baseLine)) {
    return {line: currentLine, hasConflict: false};
  }
  if (
    isSameLine(currentLine, baseLine) ||
    isSameLine(currentLine, editedLine)
  ) {
    return {line: editedLine, hasConflict: false};
  }
  if (!currentLine || !editedLine || !baseLine) {
    return {line: editedLine, hasConflict: true};
  }
  const {fields, base} = diffLine(baseLine, editedLine);
  return {
    line: {...currentLine, ...fields},
    hasConflict: listConflictingFields(currentLine, fields, base).length > 0,
  };
}

function mergeLines(currentLines, editedLines, baseLines) {
  const ids = new Set(
    [...currentLines, ...editedLines].map(line => line.id).filter(Boolean),
  );
  const results = [...ids].map(id => {
    const hasId = line => line.id === id;
    return mergeLine(
      currentLines.find(hasId),
      editedLines.find(hasId),
      baseLines.find(hasId),
    );
  });
  return {
    lines: [
      ...results.map(result => result.line).filter(Boolean),
      ...editedLines.filter(line => !line.id),
    ],
    hasConflict: results.some(result => result.hasConflict),
  };
}

/**
 * Merges `fields`, which were edited from `base`, into `current`. The list in `lineField` merges by line id.
 * Returns the merged fields, in which the edit wins each conflict, and the names of the conflicting fields.
 */
export function mergeEdit({current, fields, base = {}, lineField}) {
  if (!lineField || !Object.hasOwn(fields, lineField) || !base[lineField]) {
    return {fields, conflicts: listConflictingFields(current, fields, base)};
  }
  const {[lineField]: editedLines, ...scalarFields} = fields;
  const {lines, hasConflict} = mergeLines(
    current[lineField],
    editedLines ?? [],
    base[lineField],
  );
  return {
    fields: {...scalarFields, [lineField]: lines},
    conflicts: [
      ...listConflictingFields(current, scalarFields, base),
      ...(hasConflict ? [lineField] : []),
    ],
  };
}

/**
 * Returns the two ways to settle a conflicting edit, each as {fields, base} against `current`.
 * Both keep every change of either side that does not conflict.
 */
export function getConflictResolutions({current, fields, base, lineField}) {
  const {fields: localFields} = mergeEdit({current, fields, base, lineField});
  const currentValues = Object.fromEntries(
    Object.keys(base).map(name => [name, current[name]]),
  );
  const {fields: remoteFields} = mergeEdit({
    current: fields,
    ...diffFields(base, currentValues),
    lineField,
  });
  return {
    local: diffFields(current, localFields),
    remote: diffFields(current, {...fields, ...remoteFields}),
  };
}
