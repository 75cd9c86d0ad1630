// What the user can do about a rejected change, besides retrying or discarding it.
import {
  diffFields,
  getConflictResolutions,
  isEmptyEdit,
  mergeEdit,
} from '@yolkasa/books/changes/merge';
import {getDefinition, pickEditableFields} from '@yolkasa/books/records/index';

const getEditConflict = ({change, error}) => ({
  kind: 'chooseVersion',
  current: error.current,
  fieldNames: Object.keys(error.fields),
  ...getConflictResolutions({
    ...change,
    current: error.current,
    lineField: getDefinition(change.type).lineField,
  }),
});

/** After a restore, this phone and the server may hold versions of a record with no known common base. */
function getRecordConflict({change}, current) {
  const local = diffFields(current, change.fields);
  return {
    kind: 'chooseVersion',
    current,
    fieldNames: Object.keys(local.fields),
    local,
    remote: {fields: {}, base: {}},
  };
}

/** An invoiced trip's form disables its locked fields, so their rejected values could not be undone there. */
function omitLockedFields({type, id}, fields, findChangeError) {
  const isLocked = name =>
    findChangeError({
      type,
      id,
      action: 'update',
      fields: {[name]: fields[name]},
    })?.code === 'tripInvoiced';
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !isLocked(name)),
  );
}

function findCreateRemedy(entry, {projection}) {
  const {change, error} = entry;
  const current = projection.getConfirmedRecord(change);
  if (current) {
    return getRecordConflict(entry, current);
  }
  const existingVehicle = projection
    .getSnapshot()
    .get('vehicles', error.fields?.plate?.vehicleId);
  const isDeleted = ['duplicateId', 'changedAfterRestore'].includes(error.code);
  const kind = isDeleted ? 'createCopy' : 'create';
  return {kind, fields: change.fields, existingVehicle};
}

function findUpdateRemedy(entry, {projection, findChangeError}) {
  const {change, error, record} = entry;
  const {type, id} = change;
  if (error.code === 'notFound') {
    return {kind: 'createCopy', fields: pickEditableFields(type, record)};
  }
  const current = projection.getSnapshot().get(type, id);
  if (!current) {
    return null;
  }
  if (error.code === 'changedAfterRestore') {
    return getRecordConflict(entry, current);
  }
  const {lineField} = getDefinition(type);
  const merged = mergeEdit({...change, current, lineField});
  const fields = omitLockedFields(change, merged.fields, findChangeError);
  return isEmptyEdit({fields}) ? null : {kind: 'update', fields};
}

/**
 * Returns null, or a remedy by `kind`:
 * - resend: the server lost the change;
 * - chooseVersion {current, fieldNames, local, remote}: `local` and `remote` are the edits to choose between;
 * - archive: the record cannot be deleted;
 * - create, update, createCopy {fields}: the record's form opens with `fields`. createCopy replaces a deleted record.
 */
export function findRemedy(entry, services) {
  const {change, error} = entry;
  const {isImmutable} = getDefinition(change.type);
  const isCreatedElsewhere =
    change.action === 'create' &&
    services.projection.getConfirmedRecord(change);
  if (error.code === 'lostOnServer' && !isCreatedElsewhere) {
    return {kind: 'resend'};
  }
  if (error.code === 'conflict') {
    return getEditConflict(entry);
  }
  if (error.code === 'recordInUse') {
    return {kind: 'archive'};
  }
  if (error.code === 'forbidden' || isImmutable || change.type === 'business') {
    return null;
  }
  if (change.action === 'create') {
    return findCreateRemedy(entry, services);
  }
  return change.action === 'update' ? findUpdateRemedy(entry, services) : null;
}
