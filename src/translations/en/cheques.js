export default {
  new: 'New cheque',
  add: 'Add a cheque',
  due: 'Due {{date}}',
  heldCount_one: '{{count}} cheque held',
  heldCount_other: '{{count}} cheques held',
  statuses: {
    held: 'Held',
    cleared: 'Cleared',
    bounced: 'Bounced',
  },
  totals: {
    held: 'Cheques held',
    cleared: 'Cheques cleared',
    bounced: 'Cheques bounced',
  },
  marked: {
    held: 'Cheque is held again',
    cleared: 'Cheque cleared',
    bounced: 'Cheque marked as bounced',
  },
  settledOn: {
    cleared: 'Cleared on',
    bounced: 'Bounced on',
  },
  emptyTitles: {
    held: 'No cheques held',
    cleared: 'No cleared cheques',
    bounced: 'No bounced cheques',
  },
  emptyMessage:
    'Collect by cheque, then mark it cleared or bounced here when it falls due.',
  bounceTitle: 'Did this cheque bounce?',
  bounceMessage: '{{name}} will owe the {{amount}} again, due at once.',
  confirmBounce: 'Mark as bounced',
};
