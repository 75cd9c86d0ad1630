export default {
  status: {
    synced: 'Synced',
    sending: 'Sending',
    offline: 'Offline',
    needsAttention: 'Needs attention',
  },
  title: 'Sync',
  statusHints: {
    synced: 'All your changes have been sent.',
    sending: 'You can keep working meanwhile.',
    offline: 'Your changes are kept on this phone and sent when you reconnect.',
    needsAttention: 'Refused changes stay out of your totals until you decide.',
    storageProblem: "There is a problem with the phone's storage.",
  },
  lastChecked: 'Last checked at {{time}}',
  emptyTitle: 'Nothing is waiting',
  emptyMessage:
    'What you enter without a connection waits here, and is sent by itself once you are back online.',
  pendingTitle: 'Waiting to send',
  changeCount_one: '{{count}} change',
  changeCount_other: '{{count}} changes',
  blocked: 'Waits for your decision above',
  dependentCount_one: '{{count}} later change is waiting for this one.',
  dependentCount_other: '{{count}} later changes are waiting for this one.',
  actions: {
    create: '{{type}} added',
    update: '{{type}} edited',
    delete: '{{type}} deleted',
    archive: '{{type}} archived',
    restore: '{{type}} restored',
    complete: '{{type}} completed',
    cancel: '{{type}} cancelled',
    reopen: '{{type}} reopened',
    void: '{{type}} voided',
  },
  reasons: {
    conflict: 'This was changed on another phone too. Choose which to keep.',
    plateInUse: 'A vehicle with this plate was saved on another phone.',
    tripInvoiced:
      'The trip was invoiced in the meantime. Only its costs, note, route, vehicle and driver can change until the invoice is voided.',
    tripCancelled:
      'The trip was cancelled on another phone. If it did run, discard this change and reopen the trip.',
    notFound: 'This record was deleted on another phone.',
    duplicateId: 'Another phone has already saved or deleted this record.',
    recordInUse: "It has entries or a balance now, so it can't be deleted.",
    lostOnServer:
      'The server went back to a backup and lost this. Send it again, unless someone has retyped it.',
    changedAfterRestore:
      'The server went back to a backup, and another phone has changed this record since.',
  },
  notices: {
    offline: 'You are offline. Your decisions are sent when you reconnect.',
    unreachable:
      "The server can't be reached. If this Wi-Fi has a sign-in page, sign in or switch to mobile data.",
    sendFailed:
      "The last try didn't go through. Your changes are safe, and sending is tried again by itself.",
    saveFailed:
      "The phone can't store the latest books or drafts. Free some space.",
    recovering:
      'The server went back to a backup. Your books are being downloaded again and compared.',
    lost_one: 'The server lost {{count}} change that this phone still has.',
    lost_other: 'The server lost {{count}} changes that this phone still has.',
    unreadable_one:
      "{{count}} unsent change can't be read from the phone's storage. Check your latest entries.",
    unreadable_other:
      "{{count}} unsent changes can't be read from the phone's storage. Check your latest entries.",
  },
  localValue: 'Yours',
  remoteValue: 'Saved',
  keepRemote: 'Keep the saved version',
  fix: 'Fix',
  retry: 'Retry',
  discard: 'Discard',
  resend: 'Send again',
  resendAll: 'Send all again',
  addAgain: 'Add it again',
  archiveInstead: 'Archive instead',
  useExistingVehicle: 'Use the existing vehicle',
  discardTitle: 'Discard this change?',
  discardMessage: "It is removed from this phone and can't be brought back.",
  discardLostMessage:
    "This phone may hold its last copy, and it can't be brought back.",
  discardDependentsMessage:
    'Other entries that wait for it are then sent, and come back here if they need fixing.',
  outcomes: {
    queued: 'Queued to send',
    chosen: 'Your choice is saved',
    merged: 'The existing vehicle is used',
    archived: 'Archived',
    discarded: 'Change discarded',
  },
  downloadHint:
    'This happens once after you sign in. From then on the app works without a connection too.',
  downloadPaused:
    'The download carries on from where it stopped when you reconnect.',
  unsentKept_one:
    '{{count}} unsent change is kept on this phone, even if you sign out.',
  unsentKept_other:
    '{{count}} unsent changes are kept on this phone, even if you sign out.',
  storageUnreadableTitle: "Couldn't open your books",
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
