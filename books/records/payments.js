import {createFieldError} from '../errors.js';
import {createChoiceField, makeOptional} from '../validation.js';
import {transferFields} from './collections.js';
import {defineRecordType} from './defineRecordType.js';
import {partyReferences} from './parties.js';

export const DRIVER_PAYMENT_KINDS = ['advance', 'payout'];

export const payments = defineRecordType({
  type: 'payments',
  fields: {
    ...transferFields,
    kind: makeOptional(createChoiceField(DRIVER_PAYMENT_KINDS)),
  },
  references: partyReferences,

  *prepareSave(payment) {
    if (payment.partyType !== 'driver') {
      return {record: {...payment, kind: null}};
    }
    if (!payment.kind) {
      throw createFieldError('kind', 'required');
    }
    return {record: payment};
  },

  listPostings({partyType, partyId, amount, method, kind}) {
    const posting = {
      partyType,
      partyId,
      amount,
      method,
      cashEffect: method === 'cash' ? -amount : 0,
    };
    return partyType === 'customer'
      ? [{...posting, kind: 'debit', effect: amount, category: 'refund'}]
      : [{...posting, kind: kind ?? 'payout', effect: -amount}];
  },
});
