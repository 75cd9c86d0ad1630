// Referential integrity, driven by the `references` that each record type declares.
import {createFieldError, DomainError} from '../errors.js';
import {RECORD_TYPES} from '../records/index.js';
import {findRecords, getRecord} from './queries.js';

/** Returns {path, id} for each value of `field`, which may name a field of a line: "costs.driverId". */
function listReferenceValues(record, field) {
  const [name, lineFieldName] = field.split('.');
  const values = lineFieldName
    ? record[name].map((line, index) => ({
        path: `${name}.${index}.${lineFieldName}`,
        id: line[lineFieldName],
      }))
    : [{path: name, id: record[name]}];
  return values.filter(value => value.id);
}

export function* assertReferencesExist(definition, record) {
  for (const {field, type, partyType} of definition.references ?? []) {
    if (partyType && partyType !== record.partyType) {
      continue;
    }
    for (const {path, id} of listReferenceValues(record, field)) {
      if (!(yield getRecord(type, id))) {
        throw createFieldError(path, 'unknownReference', {type});
      }
    }
  }
}

export function* assertUnreferenced(type, record) {
  if (record.openingBalance) {
    throw new DomainError('recordInUse');
  }
  for (const definition of Object.values(RECORD_TYPES)) {
    const references = (definition.references ?? []).filter(
      reference => reference.type === type,
    );
    for (const {field} of references) {
      const [dependent] = yield findRecords(definition.type, field, record.id, {
        limit: 1,
      });
      if (dependent) {
        throw new DomainError('recordInUse');
      }
    }
  }
}
