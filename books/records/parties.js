// What customers, drivers and suppliers have in common.
import {
  createChoiceField,
  flagField,
  makeOptional,
  nameField,
  signedAmountField,
} from '../validation.js';

export const PARTY_RECORD_TYPES = {
  customer: 'customers',
  driver: 'drivers',
  supplier: 'suppliers',
};
export const PARTY_TYPES = Object.keys(PARTY_RECORD_TYPES);
export const PAYMENT_METHODS = ['cash', 'bank', 'cheque'];

export const partyTypeField = createChoiceField(PARTY_TYPES);
export const methodField = createChoiceField(PAYMENT_METHODS);

export const commonPartyFields = {
  phone: makeOptional(nameField),
  openingBalance: makeOptional(signedAmountField, 0),
  archived: flagField,
};

/** The references of a record that has `partyType` and `partyId`. */
export const partyReferences = PARTY_TYPES.map(partyType => ({
  field: 'partyId',
  type: PARTY_RECORD_TYPES[partyType],
  partyType,
}));
