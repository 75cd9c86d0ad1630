export default {
  collections: {
    edit: 'Edit collection',
    save: 'Save collection',
    saved: 'Collection saved',
    party: 'Received from',
    overpaid: 'Overpayment: you will owe',
    deleteTitle: 'Delete this collection?',
    repeatMessage: '{{amount}} from {{name}} is already recorded on {{date}}.',
  },
  payments: {
    edit: 'Edit payment',
    save: 'Save payment',
    saved: 'Payment saved',
    party: 'Paid to',
    overpaid: 'Paid ahead: will owe you',
    deleteTitle: 'Delete this payment?',
    repeatMessage: '{{amount}} to {{name}} is already recorded on {{date}}.',
  },
  kinds: {advance: 'Advance', payout: 'Payment'},
  fullBalance: 'Full balance {{amount}}',
  remaining: {
    owesYou: 'Will still owe you',
    youOwe: 'You will still owe',
    settled: 'The account will be settled',
  },
  repeatTitle: 'Is this a repeat?',
  saveAnyway: 'Save it as well',
  deleteMessage:
    '{{amount}} is removed from the statement, and the balance changes.',
  deleteCashMessage:
    '{{amount}} is removed from the statement and the cash book, and both balances change.',
  nothingOwedTitle: 'Prepayment or new expense?',
  nothingOwedMessage:
    'You owe {{name}} nothing. A new expense counts against your profit. A prepayment stays on their account for later purchases.',
  newExpense: 'New expense',
  prepayment: 'Prepayment',
};
