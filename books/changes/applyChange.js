// The one entry point for changing the books, on the phone and on the server.
import isEqual from 'fast-deep-equal';
import Joi from 'joi';
import {createFieldError, DomainError} from '../errors.js';
import {MAX_COST_LINES} from '../limits.js';
import {getDefinition, pickEditableFields} from '../records/index.js';
import {assertPermission} from '../roles.js';
import {idField, makeOptional, parseFields} from '../validation.js';
import {mergeEdit} from './merge.js';
import {getRecord, isIdUsed} from './queries.js';
import {assertReferencesExist, assertUnreferenced} from './references.js';

const baseLinesField = Joi.array()
  .max(MAX_COST_LINES)
  .items(Joi.object({id: makeOptional(idField)}).unknown())
  .allow(null);

/** Validates the lines of an edit before they are merged, so that an error's index is the sender's. */
function parseEditedLines(definition, {fields, base}) {
  const {lineField} = definition;
  if (!lineField || !Object.hasOwn(fields, lineField)) {
    return {fields, base};
  }
  const schema = Joi.object({
    [lineField]: definition.fields[lineField],
    base: Joi.object({[lineField]: baseLinesField}).unknown(),
  }).unknown();
  const {base: validBase, ...validFields} = parseFields(schema, {
    ...fields,
    base,
  });
  return {fields: validFields, base: validBase};
}

// A phone whose clock runs fast must not sort its rows after those entered later.
const getEntryTime = ({enteredAt}, {now}) =>
  enteredAt < now ? enteredAt : now;

/** Runs the checks that every saved record passes, and returns its write followed by the dependent writes. */
function* saveRecord(definition, draft, previous, context) {
  yield* assertReferencesExist(definition, draft);
  const {record, dependentWrites = []} = definition.prepareSave
    ? yield* definition.prepareSave(draft, previous, context)
    : {record: draft};
  if (
    record.date > context.latestDay &&
    record.date !== previous?.date &&
    !definition.allowsFutureDate
  ) {
    throw createFieldError('date', 'futureDate');
  }
  return [{type: definition.type, id: record.id, record}, ...dependentWrites];
}

function* createRecord(definition, change, context) {
  const fields = parseFields(definition.schema, change.fields);
  if (yield isIdUsed(change.id)) {
    throw new DomainError('duplicateId');
  }
  const draft = {
    id: change.id,
    ...fields,
    ...definition.initialState,
    enteredAt: getEntryTime(change, context),
    createdBy: context.userId,
    ...(change.turnId && {turnId: change.turnId}),
  };
  return yield* saveRecord(definition, draft, undefined, context);
}

function* updateRecord(definition, current, change, context) {
  const merged = mergeEdit({
    current,
    ...parseEditedLines(definition, change),
    lineField: definition.lineField,
  });
  const editableFields = pickEditableFields(definition.type, current);
  const validFields = parseFields(definition.schema, {
    ...editableFields,
    ...merged.fields,
  });
  // Validation normalizes values, so "34abc123" does not conflict with "34 ABC 123".
  const conflicts = merged.conflicts.filter(
    name => !isEqual(validFields[name], current[name]),
  );
  if (conflicts.length > 0) {
    const fieldErrors = Object.fromEntries(
      conflicts.map(name => [name, {code: 'conflict'}]),
    );
    throw new DomainError('conflict', {fields: fieldErrors, current});
  }
  return yield* saveRecord(
    definition,
    {...current, ...validFields},
    current,
    context,
  );
}

function* deleteRecord(definition, current) {
  if (definition.isArchivable) {
    yield* assertUnreferenced(definition.type, current);
  }
  const dependentWrites = definition.prepareDelete
    ? yield* definition.prepareDelete(current)
    : [];
  return [
    {type: definition.type, id: current.id, record: null},
    ...dependentWrites,
  ];
}

function* changeExistingRecord(definition, current, change, context) {
  if (change.action === 'update') {
    return yield* updateRecord(definition, current, change, {
      ...context,
      now: getEntryTime(change, context),
    });
  }
  if (change.action === 'delete') {
    return yield* deleteRecord(definition, current);
  }
  const {schema = Joi.object({}), apply} = definition.actions[change.action];
  const {record, dependentWrites = []} = yield* apply(
    current,
    parseFields(schema, change.fields),
    context,
  );
  return [{type: definition.type, id: record.id, record}, ...dependentWrites];
}

/**
 * Checks `change` and returns {record, writes}, or throws a DomainError. Run it with runRule or runRuleAsync.
 *
 * change:  {type, id, action, fields?, base?, enteredAt?, turnId?}
 * context: {today, latestDay, now, userId, role, createId}
 * writes:  [{type, id, record}], where record is null for a deletion. Empty when nothing changed.
 */
export function* applyChange(change, context) {
  const definition = getDefinition(change.type);
  const permission = definition.permissions?.[change.action];
  if (permission) {
    assertPermission(context.role, permission);
  }
  if (change.action === 'create') {
    const writes = yield* createRecord(definition, change, context);
    return {record: writes[0].record, writes};
  }
  const current = yield getRecord(change.type, change.id);
  if (!current) {
    throw new DomainError('notFound');
  }
  const writes = yield* changeExistingRecord(
    definition,
    current,
    change,
    context,
  );
  const {record} = writes[0];
  return {record, writes: isEqual(record, current) ? [] : writes};
}
