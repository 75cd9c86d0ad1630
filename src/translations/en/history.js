export default {
  recentChanges: 'Recent changes',
  recentChangesHint: 'Who added, changed or deleted what',
  actions: {
    create: '{{type}} added',
    create_business: 'Business created',
    create_invoices: 'Invoice issued',
    update: '{{type}} edited',
    update_business: 'Settings changed',
    delete: '{{type}} deleted',
    complete: 'Trip completed',
    cancel: 'Trip cancelled',
    reopen: 'Trip reopened',
    void: 'Invoice voided',
    accrueSalaries: 'Salary posted',
  },
  fieldEdit: '{{label}}: was {{oldText}}, now {{newText}}',
  automatic: 'Automatically',
  deletedAccount: 'A deleted account',
  unsentTitle: 'Not sent yet',
  unsentMessage:
    'This record is only on this phone so far. Its history starts once it has been sent.',
};
