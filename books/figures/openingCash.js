export const hasOpeningCash = books =>
  books.list('cash-entries').some(({reason}) => reason === 'opening');

/** Returns the starting values of the opening entry, which is dated with the first cash movement if there is one. */
export function getOpeningCashFields(books) {
  const [firstEntry] = books.getAccount('cash').entries;
  return {reason: 'opening', ...(firstEntry && {date: firstEntry.date})};
}
