export default {
  required: 'This is needed.',
  invalidChoice: 'Choose one.',
  invalidFormat: "This isn't valid.",
  invalidNumber: 'Enter a number, using digits.',
  invalidGrouping:
    'The separators are misplaced: thousands go in groups of three digits.',
  negativeNumber: 'Enter it without a minus sign.',
  notInteger: 'Enter a whole number.',
  notPositive: 'Must be greater than 0.',
  tooManyDecimals: 'Use at most {{limit}} decimals.',
  amountTooLarge: "Can't be more than {{amount}}.",
  tooLarge: "Can't be more than {{limit}}.",
  tooSmall: "Can't be less than {{limit}}.",
  tooLong: 'At most {{limit}} characters.',
  tooShort: 'At least {{limit}} characters.',
  tooManyItems: 'At most {{limit}} lines.',
  duplicateItem: 'This is on the list twice.',
  notAllowed: "This can't be set here.",
  invalidCharacter: "The text has a character that can't be saved.",
  invalidEmail: 'Enter an address like name@example.com.',
  wrongPassword: 'The password is wrong.',
  wrongCodeLength: 'Enter the {{limit}} digits of the code.',
  invalidCode:
    'The code is wrong or no longer works. Check the latest e-mail, or ask for a new code.',
  tooManyWrongPasswords:
    'Too many wrong passwords. Try again in {{minutes}} min.',
  tooManyInvites:
    'You can send {{limit}} invites a day. Try again in {{hours}} h.',
  tooManyCodes:
    'An address can get {{limit}} codes a day. Try again in {{hours}} h.',
  invalidDate: "This isn't a valid date.",
  dateOutOfRange: 'The year must be between 2000 and 2099.',
  futureDate: "The date can't be in the future.",
  endBeforeStart: "The end can't be before the start.",
  settledBeforeReceived:
    "The cheque was received on {{date}}; this can't be earlier.",
  invalidInvoicePrefix: 'Use up to 10 letters or digits.',
  unknownReference: 'This record has been deleted. Choose another.',
  unknownReference_customers: 'This customer has been deleted. Choose another.',
  unknownReference_drivers: 'This driver has been deleted. Choose another.',
  unknownReference_suppliers: 'This supplier has been deleted. Choose another.',
  unknownReference_vehicles: 'This vehicle has been deleted. Choose another.',
  unknownReference_fuel: 'The linked fuel entry has been deleted.',
  unknownReference_trips: 'This trip has been deleted.',
  multiplePayers: 'Choose one way of paying.',
  fuelVehicleMismatch: 'The linked fuel entry belongs to another vehicle.',
  tripCustomerMismatch: 'This trip belongs to another customer.',
  odometerBelowPrevious:
    "The odometer can't be lower than the previous reading: {{odometer}} on {{date}}.",
  odometerAboveNext:
    "The odometer can't be higher than the next reading: {{odometer}} on {{date}}.",
  odometerBelowStart:
    "The odometer can't be lower than the vehicle's starting reading: {{odometer}}.",
};
