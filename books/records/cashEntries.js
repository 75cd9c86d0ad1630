import Joi from 'joi';
import {
  amountField,
  createChoiceField,
  dayField,
  noteField,
  signedAmountField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';

export const CASH_DIRECTIONS = ['in', 'out'];
export const CASH_REASONS = ['opening', 'bank', 'owner', 'other'];

export const cashCountSchema = Joi.object({
  countedAmount: signedAmountField.min(0).required(),
});

export const cashEntries = defineRecordType({
  type: 'cash-entries',
  fields: {
    date: dayField.required(),
    direction: createChoiceField(CASH_DIRECTIONS).required(),
    amount: amountField.required(),
    reason: createChoiceField(CASH_REASONS).required(),
    note: noteField,
  },

  listPostings({direction, amount, reason}) {
    const isInflow = direction === 'in';
    const posting = {
      amount,
      method: 'cash',
      category: reason,
      cashEffect: isInflow ? amount : -amount,
    };
    return reason === 'other'
      ? [{...posting, kind: isInflow ? 'income' : 'expense'}]
      : [{...posting, kind: 'transfer'}];
  },
});
