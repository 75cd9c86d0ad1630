export default {
  network: 'Needs a connection',
  storage:
    'The phone could not store this, so nothing was saved. Free some space and try again.',
  unexpected: 'Something went wrong. Please try again.',
  unauthorized: 'You were signed out. Sign in again; unsent changes are kept.',
  invalidCredentials: 'The e-mail or password is wrong.',
  forbidden: 'Only the owner of the business can do this.',
  notFound: 'This record has been deleted.',
  duplicateId: 'This record has already been saved.',
  conflict: 'Someone else changed the same detail in the meantime.',
  emailInUse: 'This e-mail already has an account. Sign in instead.',
  alreadyMember: 'This account already belongs to a business.',
  memberExists: 'This person is already a member.',
  ownsBusiness: "The owner can't leave. Delete the business first.",
  mailUnavailable:
    "The e-mail couldn't be sent. Check the address, or try again later.",
  plateInUse: 'You already have a vehicle with the plate {{plate}}.',
  recordInUse:
    'It has entries or a balance. Archive it instead: its history stays, and it is hidden from pickers.',
  tripInvoiced:
    'This trip has been invoiced. The invoice must be voided first.',
  tripCancelled: 'This trip has been cancelled. Reopen it first.',
  tripNotCompleted: 'This trip is no longer completed.',
  tripPriceChanged: "The trip's price is now {{amount}}.",
  fuelLinkedToTrip:
    'This fill is linked to a trip of its vehicle. Remove the link on the trip first.',
  salaryExists: 'This driver already has a salary for {{month}}.',
  invoiceNumbersExhausted: "This year's invoice numbers have run out.",
  payloadTooLarge: 'This is too large to send.',
  rateLimited: 'Too many tries. Wait a little and try again.',
  invalidAudio: 'The recording could not be read. Try again.',
  recordingTooLong: 'A recording can be one minute long at most.',
  noSpeech: "I didn't hear anything. Hold the mic while you speak.",
  turnClosed: 'This proposal has already been saved or discarded.',
  speechUnavailable:
    "Speech recognition isn't available right now. You can type instead.",
  serverError: 'The server has a problem. Try again shortly.',
  networkHint: 'This will load as soon as you are back online.',
  loadFailed: "Couldn't load this",
};
