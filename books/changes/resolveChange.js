// A queued change may reach the server days later. Sending the values that the rule resolved on the
// phone (default dates, line ids, driver pay) makes the server store what the user saw.
import {getDefinition, pickEditableFields} from '../records/index.js';
import {diffFields} from './merge.js';

/** `previous` and `record` are the record before and after `change`. */
export function resolveChange(change, previous, record) {
  const {type, action} = change;
  if (action === 'create') {
    return {...change, fields: pickEditableFields(type, record)};
  }
  if (action === 'update') {
    return {
      ...change,
      ...diffFields(previous, pickEditableFields(type, record)),
    };
  }
  const getResolvedFields =
    getDefinition(type).actions?.[action]?.getResolvedFields;
  return getResolvedFields
    ? {...change, fields: getResolvedFields(record, previous)}
    : change;
}
