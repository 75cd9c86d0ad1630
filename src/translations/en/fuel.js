export default {
  new: 'New fuel entry',
  edit: 'Edit fuel entry',
  add: 'Add fuel',
  save: 'Save fuel',
  saved: 'Fuel saved',
  savedAndLinked: 'Fuel saved and linked to the trip',
  count_one: '{{count}} fill',
  count_other: '{{count}} fills',
  emptyTitle: 'No fuel yet',
  emptyMessage:
    'Log each fill with its odometer reading to see what every lorry burns.',
  lastReading: 'Last reading: {{odometer}} on {{date}}',
  startReading: 'Starting reading: {{odometer}}',
  implausibleDistance:
    'That is {{distance}} since the last fill. Check the reading.',
  sinceLastFill: 'Since last fill',
  consumption: 'Consumption',
  pricePerLitre: 'Per litre',
  partialShort: 'Partial fill',
  partialHint: 'Its litres count with the next full tank.',
  timePlaceholder: 'Optional',
  invalidTime: 'Enter a time such as 14:30.',
  sameDayHint:
    'There is another fill on this day. Fills go in order of time, and one with no time comes last.',
  payers: {
    cash: 'Cash',
    card: 'Card',
    driver: 'Driver',
    supplier: 'On account',
  },
  payerHints: {
    cash: 'Comes out of the cash book.',
    card: 'Paid by card or bank. The cash book does not change.',
    driver: 'The driver paid it, so you owe it back.',
    supplier: 'Adds to what you owe the station.',
  },
  payments: {
    cash: 'Cash',
    card: 'Card',
    driver: '{{name}} paid',
    supplier: 'On account: {{name}}',
  },
  linkTitle: 'Already on a trip?',
  linkHint: 'Tick the trip if this is the same purchase, and it counts once.',
  linkedTrip: 'Linked trip',
  replacesLinePayment:
    'The trip has this as “{{payment}}”. Saving replaces that with the choice above.',
  deleteTitle: 'Delete this fuel entry?',
  deleteMessages: {
    cash: '{{amount}} is removed from your expenses and returns to the cash book.',
    card: '{{amount}} is removed from your expenses.',
    driver: "{{amount}} is removed from your expenses and the driver's ledger.",
    supplier:
      "{{amount}} is removed from your expenses and the supplier's statement.",
  },
  deleteLinkedMessage: 'Its fuel line on the trip is removed too.',
  duplicates: {
    title: 'Fuel entered twice',
    count_one: '{{count}} fill may be counted twice',
    count_other: '{{count}} fills may be counted twice',
    review: 'Review',
    explanation:
      'The same amount is in the fuel log and on a trip. Link the two, and it counts once.',
    link: 'Link: same purchase',
    separate: 'Not the same: log the other fill',
    linked: 'Linked. It now counts once.',
    paymentTitle: 'How was it paid?',
    paymentMessage:
      'The fuel log and the trip disagree. The payment you choose stays, and the other is removed.',
    emptyTitle: 'Nothing to link',
    emptyMessage: "No recent fill has the same amount as a trip's fuel cost.",
  },
};
