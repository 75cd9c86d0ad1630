// What a row of the change log, {type, before, after}, shows. `before` is null for a creation, `after` for a deletion.
import {diffFields} from '../changes/merge.js';
import {toDay} from '../days.js';
import {pickEditableFields} from '../records/index.js';

/** Returns the HH:mm of `instant` in Istanbul, the time zone of every day in the books. */
export function getTimeOfDay(instant) {
  const midnight = Date.parse(`${toDay(instant)}T00:00:00+03:00`);
  return new Date(Date.parse(instant) - midnight).toISOString().slice(11, 16);
}

/** Returns the names of the fields that an edit changed. A creation or deletion has none. */
export function listEditedFields({type, before, after}) {
  if (!before || !after) {
    return [];
  }
  return Object.keys(
    diffFields(before, pickEditableFields(type, after)).fields,
  );
}

const hasValue = value =>
  Array.isArray(value) ? value.length > 0 : Boolean(value);

/** As listEditedFields, but a creation or deletion lists every field that has a value. */
export function listRecordedFields(change) {
  const {type, before, after} = change;
  if (before && after) {
    return listEditedFields(change);
  }
  const fields = pickEditableFields(type, after ?? before);
  return Object.keys(fields).filter(name => hasValue(fields[name]));
}
