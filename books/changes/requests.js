// The mapping between a change and its HTTP request, in both directions.
import Joi from 'joi';
import {getDefinition} from '../records/index.js';
import {
  idField,
  makeOptional,
  parseFields,
  rejectWithCode,
} from '../validation.js';

const METHODS = {create: 'POST', update: 'PATCH', delete: 'DELETE'};
const SUCCESS_STATUSES = {create: 201, delete: 204};

export const timestampField = Joi.string()
  .isoDate()
  .custom((timestamp, helpers) =>
    /^(19|20)\d\d-/.test(timestamp)
      ? timestamp
      : rejectWithCode(helpers, 'invalidDate'),
  );

// The keys of a request body that describe the change and are not fields of the record.
const emptyEnvelope = Joi.object({}).unknown();
const updateEnvelope = emptyEnvelope.keys({
  base: Joi.object().empty(null),
  editedAt: makeOptional(timestampField),
});
const createEnvelope = emptyEnvelope.keys({
  id: makeOptional(idField),
  enteredAt: makeOptional(timestampField),
  turnId: Joi.forbidden(),
});
const proposalEnvelope = createEnvelope.keys({turnId: makeOptional(idField)});

/** Returns the actions that a client may send for a record type. */
export function listClientActions({isImmutable, actions = {}}) {
  const customActions = Object.keys(actions).filter(
    name => !actions[name].isInternal,
  );
  return [
    'create',
    ...(isImmutable ? [] : ['update', 'delete']),
    ...customActions,
  ];
}

export const getSuccessStatus = action => SUCCESS_STATUSES[action] ?? 200;

export function getChangeRoute({type, id, action}) {
  if (action === 'create' || type === 'business') {
    return {method: METHODS[action], path: `/${type}`};
  }
  return METHODS[action]
    ? {method: METHODS[action], path: `/${type}/${id}`}
    : {method: 'POST', path: `/${type}/${id}/${action}`};
}

export function toRequest(change) {
  const {id, action, fields, base, enteredAt, turnId} = change;
  const envelope = {
    create: {id, enteredAt, turnId},
    update: {base, editedAt: enteredAt},
  }[action];
  return {
    ...getChangeRoute(change),
    body: action === 'delete' ? undefined : {...fields, ...envelope},
  };
}

export function parseChangeRequest({type, id, action, body}, createId) {
  if (action === 'create') {
    const acceptsTurnId = 'turnId' in (getDefinition(type).initialState ?? {});
    const {
      id: clientId,
      enteredAt,
      turnId,
      ...fields
    } = parseFields(acceptsTurnId ? proposalEnvelope : createEnvelope, body);
    return {
      type,
      id: clientId ?? createId(),
      action,
      fields,
      enteredAt,
      turnId,
    };
  }
  if (action === 'update') {
    const {base, editedAt, ...fields} = parseFields(updateEnvelope, body);
    return {type, id, action, fields, base, enteredAt: editedAt};
  }
  return {type, id, action, fields: parseFields(emptyEnvelope, body)};
}
