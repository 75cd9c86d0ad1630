// A conservative estimate of what fits on one line of the flexible column.
const CHARACTERS_PER_LINE = 44;

/**
 * Splits `rows` into pages of about `linesPerPage` text lines. There is always at least one page.
 * `closingLineCount` lines stay free after the last row, for what follows the table.
 */
export function paginateRows(
  rows,
  linesPerPage,
  {charactersPerLine = CHARACTERS_PER_LINE, closingLineCount = 0} = {},
) {
  const pages = [[]];
  let lineCount = 0;
  for (const [index, row] of rows.entries()) {
    const longestCellLength = Math.max(
      ...row.cells.map(cell => cell.length),
      1,
    );
    const rowLineCount =
      Math.ceil(longestCellLength / charactersPerLine) +
      (index === rows.length - 1 ? closingLineCount : 0);
    if (lineCount > 0 && lineCount + rowLineCount > linesPerPage) {
      pages.push([]);
      lineCount = 0;
    }
    pages.at(-1).push(row);
    lineCount += rowLineCount;
  }
  return pages;
}
