export default {
  new: 'Add a salary',
  edit: 'Edit salary',
  save: 'Save salary',
  saved: 'Salary saved',
  month: 'Month',
  newHint:
    'This adds to what you owe the driver. To hand over the money, use Pay.',
  editHint:
    "This changes only this month. The driver's monthly salary stays as it is.",
  deleteTitle: 'Delete this salary?',
  deleteMessage:
    "{{amount}} is removed from your expenses and the driver's ledger. It will not be posted again.",
  monthlyHint: 'Posted automatically on the first of each month.',
  raiseHint: 'A change does not affect the months already posted.',
  nextPosting: 'The next salary posts on {{date}}.',
  next: '{{amount}} · next on {{date}}',
  notAutomatic: 'No automatic salary',
  postedOnSave_one: 'Saving posts {{amount}} now, for {{month}}.',
  postedOnSave_other:
    'Saving posts {{amount}} now, for {{count}} months from {{month}}.',
};
