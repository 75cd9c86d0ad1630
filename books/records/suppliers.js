import {nameField} from '../validation.js';
import {defineRecordType} from './defineRecordType.js';
import {commonPartyFields} from './parties.js';

export const suppliers = defineRecordType({
  type: 'suppliers',
  isArchivable: true,
  fields: {title: nameField.required(), ...commonPartyFields},
});
