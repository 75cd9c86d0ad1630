export default {
  status: {
    synced: 'Synced',
    sending: 'Sending',
    offline: 'Offline',
    needsAttention: 'Needs attention',
  },
  downloading: 'Downloading your books',
  storageUnreadable:
    "The phone's storage could not be read. Nothing has been lost.",
  values: {
    yes: 'Yes',
    no: 'No',
    deletedRecord: 'Deleted record',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    invoiceStatuses: {issued: 'Issued', void: 'Void'},
  },
  fields: {
    driverPay: 'Driver pay',
    invoiceId: 'Invoice',
    lines: 'Lines',
    net: 'Net amount',
    number: 'Invoice number',
    payable: 'Payable',
    stopaj: 'Income-tax withholding',
    stopajRate: 'Income-tax withholding rate',
    vat: 'VAT',
    vatRate: 'VAT rate',
    withheld: 'VAT withheld',
    withholdingNum: 'VAT withholding',
  },
};
