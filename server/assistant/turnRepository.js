// Stores the assistant's turns. A `scope` is {db, businessId}.
import {createFieldError, DomainError} from '@yolkasa/books/errors';

const TURN_COLUMNS = [
  'id',
  'transcript',
  'action',
  'payload',
  'state',
  'createdAt',
];
const ACTIONS_BY_RECORD_TYPE = {trips: 'addTrip', collections: 'collect'};

const queryTurns = ({db, businessId}) =>
  db('assistantTurns').where({businessId});

export async function insertTurn({db, businessId}, fields) {
  const [turn] = await db('assistantTurns').insert(
    {...fields, businessId, state: 'proposed'},
    TURN_COLUMNS,
  );
  return turn;
}

/** Call this in the transaction that creates the record, so that a turn produces at most one. */
export async function confirmTurn(scope, {turnId: id, type}) {
  const turn = await queryTurns(scope)
    .where({id, action: ACTIONS_BY_RECORD_TYPE[type]})
    .forUpdate()
    .first('state');
  if (!turn) {
    throw createFieldError('turnId', 'unknownReference', {type: 'turns'});
  }
  if (turn.state !== 'proposed') {
    throw new DomainError('turnClosed');
  }
  await queryTurns(scope).where({id}).update({state: 'confirmed'});
}

/** Idempotent, so that a client can repeat it after a lost response. */
export async function discardTurn(scope, id) {
  const [turn] = await queryTurns(scope)
    .where({id})
    .whereNot({state: 'confirmed'})
    .update({state: 'discarded'}, TURN_COLUMNS);
  if (!turn) {
    const confirmedTurn = await queryTurns(scope).where({id}).first('id');
    throw new DomainError(confirmedTurn ? 'turnClosed' : 'notFound');
  }
  return turn;
}
