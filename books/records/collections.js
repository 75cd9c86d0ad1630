import {getEarlierDay} from '../days.js';
import {createFieldError} from '../errors.js';
import {
  amountField,
  createChoiceField,
  dayField,
  idField,
  makeOptional,
  noteField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {methodField, partyReferences, partyTypeField} from './parties.js';

export const CHEQUE_STATUSES = ['held', 'cleared', 'bounced'];

/** The fields that a collection and a payment share. */
export const transferFields = {
  partyType: partyTypeField.required(),
  partyId: idField.required(),
  date: dayField.required(),
  amount: amountField.required(),
  method: methodField.required(),
  note: noteField,
};

function resolveChequeFields(collection, context) {
  if (collection.method !== 'cheque' || collection.partyType !== 'customer') {
    return {dueDate: null, chequeStatus: null, settledOn: null};
  }
  const dueDate = collection.dueDate ?? collection.date;
  const chequeStatus = collection.chequeStatus ?? 'held';
  if (chequeStatus === 'held') {
    return {dueDate, chequeStatus, settledOn: null};
  }
  const settledOn = collection.settledOn ?? context.today;
  if (settledOn > context.latestDay) {
    throw createFieldError('settledOn', 'futureDate');
  }
  if (settledOn < getEarlierDay(collection.date, context.today)) {
    throw createFieldError('settledOn', 'settledBeforeReceived', {
      date: collection.date,
    });
  }
  return {dueDate, chequeStatus, settledOn};
}

export const collections = defineRecordType({
  type: 'collections',
  fields: {
    ...transferFields,
    dueDate: makeOptional(dayField),
    chequeStatus: makeOptional(createChoiceField(CHEQUE_STATUSES)),
    settledOn: makeOptional(dayField),
  },
  initialState: {turnId: null},
  references: partyReferences,

  *prepareSave(collection, previous, context) {
    return {
      record: {...collection, ...resolveChequeFields(collection, context)},
    };
  },

  listPostings({partyType, partyId, amount, method, chequeStatus, settledOn}) {
    const posting = {partyType, partyId, amount, method};
    const receipt = {
      ...posting,
      kind: 'collection',
      effect: partyType === 'customer' ? -amount : amount,
      cashEffect: method === 'cash' ? amount : 0,
    };
    if (chequeStatus !== 'bounced') {
      return [receipt];
    }
    return [
      receipt,
      {
        ...posting,
        kind: 'debit',
        effect: amount,
        category: 'bouncedCheque',
        date: settledOn,
        dueDate: settledOn,
      },
    ];
  },
});
