export default {
  new: 'New invoice',
  count_one: '{{count}} invoice',
  count_other: '{{count}} invoices',
  emptyTitle: 'No invoices yet',
  emptyMessage:
    'Invoice a completed trip, or type the lines yourself. VAT and withholding are worked out for you.',
  allCustomers: 'All customers',
  showInvoices: 'Show invoices',
  states: {
    all: 'All',
    open: 'Open',
    partPaid: 'Part paid',
    overdue: 'Overdue',
    paid: 'Paid',
    void: 'Void',
  },
  outstanding: 'Outstanding',
  settled: 'Settled',
  remaining: '{{amount}} left',
  olderDebt:
    'Collections settle the oldest debt first. This customer owes {{amount}} from before this invoice.',

  date: 'Invoice date',
  lines: 'Lines',
  lineCount_one: '{{count}} line',
  lineCount_other: '{{count}} lines',
  allTrips: 'All trips',
  selectedTrips: '{{selected}} of {{total}} ticked',
  olderTrips_one: '{{count}} older trip',
  olderTrips_other: '{{count}} older trips',
  onAccount: 'on account',
  newTrip: 'newly added',
  previousPrice: 'was {{amount}}',
  addLine: 'Add a line',
  removeLine: 'Remove line {{number}}',
  descriptionExample: 'Waiting time, loading…',
  quantity: 'Quantity',
  unitPrice: 'Unit price',
  vatRate: 'VAT rate',
  withholding: 'VAT withholding',
  stopaj: 'Stopaj',
  net: 'Net',
  vat: 'VAT {{rate}}',
  withheld: 'Withheld {{ratio}}',
  payable: 'Payable',
  nextNumber: 'Next number {{number}}',

  noCompletedTrips:
    'This customer has no completed trip to invoice. You can add lines yourself.',
  tripsRemoved_one:
    '{{count}} trip was left out: it has since been invoiced, changed or deleted.',
  tripsRemoved_other:
    '{{count}} trips were left out: they have since been invoiced, changed or deleted.',
  tripsChanged:
    'Not issued: a trip has just changed. Check the lines and issue again.',
  replacesOnAccount:
    '{{amount}} of this freight is already on the statement. The invoice replaces it, so nothing is debited twice.',
  withinWithholdingLimit:
    'Withholding applies only when the total with VAT is over {{limit}}.',
  aboveWithholdingLimit:
    'The total with VAT is over {{limit}}, so withholding may apply.',
  useWithholding: 'Use {{ratio}}',
  missingTaxNumber:
    "The customer has no tax number. It can't be added to an issued invoice.",
  addTaxNumber: 'Add it',
  linesRequired: 'Tick a trip or add a line.',
  totalTooLarge: "The total with VAT can't be more than {{amount}}.",
  backOnline: "You're back online. You can issue the invoice now.",
  draftKept:
    "Your draft is kept. Issue it again when you're online; it won't be billed twice.",

  issue: 'Issue invoice',
  issued: 'Invoice {{number}} issued',
  alreadyIssuedTitle: 'Already issued',
  alreadyIssued:
    'Your last attempt went through before the connection dropped. That draft is now invoice {{number}}.',
  issuedBeforeEdit:
    'Your earlier attempt went through as invoice {{number}}. Changes made after that attempt are not on it: invoice them separately, or have this invoice voided and copy it.',

  void: 'Void invoice',
  voidTitle: 'Void {{number}}?',
  voidMessage:
    "The customer is credited {{amount}}, and the trips can be invoiced again. Collections stay on the account. The number is not reused, and this can't be undone.",
  keep: 'Keep invoice',
  voided: 'Invoice voided',
  voidFailed: "Couldn't void the invoice",
  isVoid:
    'This invoice is void and has been credited on the statement. Copy it to issue a corrected one.',
  onlyOwnerVoids:
    "An issued invoice can't be edited. Only the owner can void it.",
  copy: 'Copy to new',

  uninvoiced: {
    title: 'Not invoiced',
    total: 'Freight, VAT excluded',
    deadline: 'The law allows {{days}} days to invoice a completed trip.',
    age_one: '{{count}} day',
    age_other: '{{count}} days',
    late: 'late',
    emptyTitle: 'Nothing left to invoice',
    emptyMessage: 'When you complete a trip, it waits here for its invoice.',
  },

  document: {
    title: 'INVOICE',
    lineNumber: 'No',
    net: 'Goods and services total',
    vat: 'VAT ({{rate}})',
    withheld: 'VAT withheld ({{ratio}})',
    stopaj: 'Stopaj withheld ({{rate}})',
    totalWithVat: 'Total including taxes',
    payable: 'Amount payable',
    amountInWords: '{{words}} Only',
    roundingDifference: 'Rounding difference',
    continued: 'Continued on the next page',
    notElectronic: 'This is not an e-Fatura or e-Arşiv document.',
    voidStamp: 'VOID',
    pagesToShare: 'Pages to share',
  },
};
