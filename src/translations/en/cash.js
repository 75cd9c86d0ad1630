export default {
  title: 'Cash book',
  onHand: 'Cash on hand',
  opening: 'Opening',
  in: 'In',
  out: 'Out',
  closing: 'Closing',
  addEntry: 'Add manual entry',
  editEntry: 'Edit entry',
  save: 'Save entry',
  saved: 'Entry saved',
  directions: {
    in: 'Cash in',
    out: 'Cash out',
  },
  reasonHints: {
    in: 'Counts as income.',
    out: 'Counts as an expense.',
    transfer: 'Only moves cash. Neither income nor expense.',
  },
  after: 'Cash afterwards',
  afterBelowZero: 'Cash will be below zero',
  belowZero:
    'Cash is below zero. The opening cash or a collection may be missing.',
  deleteTitle: 'Delete this entry?',
  deleteMessage:
    'It is removed from the cash book, and the cash on hand changes.',
  emptyTitle: 'How much is in the cash box?',
  emptyMessage:
    'Enter it once. Cash collections, fuel and payments then appear here by themselves.',
  addOpening: 'Enter opening cash',
  noMovements: 'No cash moved on these dates',
  noMovementsHint: 'Choose other dates, or add an entry.',
  count: {
    title: 'Count cash',
    booksSay: 'The books say',
    counted: 'In the box',
    hint: 'Count the notes and coins that are really there.',
    save: 'Save count',
    saved: 'Difference recorded',
    note: 'Cash count: {{amount}}',
    outcomes: {
      matches: 'The box matches the books.',
      opening: '{{amount}} will be recorded as opening cash.',
      in: '{{amount}} over. It will be recorded as other income.',
      out: '{{amount}} short. It will be recorded as other expense.',
    },
  },
};
