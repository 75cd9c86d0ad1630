export default {
  businessDetails: 'Business details',
  businessDetailsHint: 'Printed on new invoices and statements',
  ibanWarning:
    "This doesn't look like a valid IBAN. Check it before it goes on an invoice.",
  invoiceSettings: 'Invoice settings',
  invoiceSettingsHint: "Issued invoices don't change",
  numbering: 'Numbering',
  nextInvoice: 'Next invoice: {{number}}',
  nextNumberHint: 'It can only go up, and starts again from 1 each year.',
  raiseNumberTitle: 'Skip invoice numbers?',
  raiseNumberMessage:
    "The next invoice will be {{number}}. You can't go back to a lower number this year.",
  raiseNumber: 'Skip and save',
  taxes: 'Taxes',
  withholdingLimitHint:
    'Withholding applies when the total with VAT is above this. The legal limit changes each year.',
  save: 'Save',
  saved: 'Settings saved',
  offlineNotice: "You're offline. Saving this needs a connection.",
  thisPhone: 'On this phone',
  theme: 'Theme',
  themes: {system: 'Automatic', light: 'Light', dark: 'Dark'},
  account: 'Account',
  changePassword: 'Change password',
  changePasswordHint:
    'You stay signed in here. Your other phones are signed out.',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything has been sent. Signing in again needs a connection.',
  signOutUnsent_one:
    "{{count}} change hasn't been sent yet. It is kept on this phone until you sign in here again.",
  signOutUnsent_other:
    "{{count}} changes haven't been sent yet. They are kept on this phone until you sign in here again.",
  deletedItems: 'What will be deleted',
  confirmWithPassword: 'Enter your password to confirm.',
  deleteBusiness: {
    title: 'Delete business',
    warning:
      "This can't be undone. Share the invoices and statements that you must keep first.",
    items:
      'Every record and balance, the cash book, the history and the invites, for all members. Their accounts and yours stay.',
    submit: 'Delete business for good',
    done: 'Business deleted',
  },
  deleteAccount: {
    title: 'Delete account',
    warning: "This can't be undone.",
    items: 'Your e-mail, your password and your sign-ins on every phone.',
    memberItems:
      "Your membership, what you said to the assistant, and any drafts or changes that this phone hasn't sent.",
    keptItems:
      "The records you entered stay in the business's books, without your name.",
    submit: 'Delete account for good',
    done: 'Account deleted',
    ownerTitle: 'Delete the business first',
    ownerAction: 'See what will be deleted',
    ownerMessage:
      "A business can't be left without its owner. Once you have deleted it, you can delete your account on the next screen.",
  },
};
