import {normalizeTaxNumber} from '../input/identifiers.js';
import {MAX_TERM_DAYS} from '../limits.js';
import {
  integerField,
  makeOptional,
  nameField,
  noteField,
} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {commonPartyFields} from './parties.js';

export const DEFAULT_TERM_DAYS = 30;

export const customers = defineRecordType({
  type: 'customers',
  isArchivable: true,
  fields: {
    title: nameField.required(),
    taxNo: makeOptional(nameField.custom(normalizeTaxNumber)),
    taxOffice: makeOptional(nameField),
    address: noteField,
    termDays: makeOptional(
      integerField.min(0).max(MAX_TERM_DAYS),
      DEFAULT_TERM_DAYS,
    ),
    ...commonPartyFields,
  },
});
