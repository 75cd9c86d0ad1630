import {createFieldError} from '../errors.js';
import {
  amountField,
  createChoiceField,
  dayField,
  idField,
  makeOptional,
  noteField,
} from '../validation.js';
import {listCostPostings} from './costPostings.js';
import {defineRecordType} from './defineRecordType.js';
import {methodField, partyReferences, partyTypeField} from './parties.js';

export const EXPENSE_CATEGORIES = [
  'repair',
  'tyres',
  'insurance',
  'tax',
  'fine',
  'toll',
  'office',
  'writeOff',
  'other',
];

export const expenses = defineRecordType({
  type: 'expenses',
  fields: {
    date: dayField.required(),
    amount: amountField.required(),
    category: createChoiceField(EXPENSE_CATEGORIES).required(),
    vehicleId: makeOptional(idField),
    method: makeOptional(methodField),
    partyType: makeOptional(partyTypeField),
    partyId: makeOptional(idField),
    note: noteField,
  },
  references: [{field: 'vehicleId', type: 'vehicles'}, ...partyReferences],

  *prepareSave(expense) {
    if (Boolean(expense.partyType) !== Boolean(expense.partyId)) {
      throw createFieldError(
        expense.partyType ? 'partyId' : 'partyType',
        'required',
      );
    }
    return {record: expense};
  },

  listPostings: ({amount, category, vehicleId, method, partyType, partyId}) =>
    listCostPostings({amount, category, vehicleId, method, partyType, partyId}),
});
