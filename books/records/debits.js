import {
  amountField,
  createChoiceField,
  dayField,
  idField,
  noteField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';

export const DEBIT_REASONS = ['charge', 'correction'];

export const debits = defineRecordType({
  type: 'debits',
  fields: {
    customerId: idField.required(),
    date: dayField.required(),
    amount: amountField.required(),
    reason: createChoiceField(DEBIT_REASONS).required(),
    note: noteField,
  },
  references: [{field: 'customerId', type: 'customers'}],

  listPostings({customerId, amount, reason}) {
    const posting = {
      amount,
      partyType: 'customer',
      partyId: customerId,
      category: reason,
    };
    const debit = {...posting, kind: 'debit', effect: amount};
    return reason === 'charge'
      ? [debit, {...posting, kind: 'income'}]
      : [debit];
  },
});
