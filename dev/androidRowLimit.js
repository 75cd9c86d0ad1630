// Android stores a row of any size but cannot read back one over 2 MB. The storage stand-ins do the same.
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 3;

export function readWithinRowLimit(value = null) {
  const mayExceedLimit =
    value !== null && value.length * MAX_BYTES_PER_CHARACTER > MAX_ROW_BYTES;
  if (
    mayExceedLimit &&
    new TextEncoder().encode(value).length > MAX_ROW_BYTES
  ) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}
