export default {
  new: 'New expense',
  edit: 'Edit expense',
  add: 'Add an expense',
  save: 'Save expense',
  saved: 'Expense saved',
  count_one: '{{count}} expense',
  count_other: '{{count}} expenses',
  allCategories: 'All categories',
  emptyTitle: 'No expenses yet',
  emptyMessage:
    'Add repairs, tyres, insurance and the like. Fuel and trip costs have their own screens.',
  onAccount: 'On account',
  whoseAccount: 'Whose account',
  accountHints: {
    supplier: 'Adds to what you owe the supplier.',
    driver: 'The driver paid it, so you owe it back.',
    customer: 'Comes off what the customer owes you.',
  },
  namedOnlyHint: 'It is paid now, so their balance does not change.',
  deleteTitle: 'Delete this expense?',
  deleteMessage: '{{amount}} is removed from your expenses.',
  deleteCashMessage:
    '{{amount}} is removed from your expenses and returns to the cash book.',
  deleteAccountMessage:
    '{{amount}} is removed from your expenses and the statement, and the balance changes.',
};
