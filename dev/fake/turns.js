import {createFieldError, DomainError} from '@yolkasa/books/errors';

const RECORD_TYPES_BY_ACTION = {addTrip: 'trips', collect: 'collections'};

/** Closes the turn that proposed the record of `change`. */
export function confirmTurn(tenant, {turnId, type}) {
  const turn = tenant.turns.get(turnId);
  if (RECORD_TYPES_BY_ACTION[turn?.action] !== type) {
    throw createFieldError('turnId', 'unknownReference', {type: 'turns'});
  }
  if (turn.state !== 'proposed') {
    throw new DomainError('turnClosed');
  }
  turn.state = 'confirmed';
}

export function discardTurn(tenant, id) {
  const turn = tenant.turns.get(id);
  if (!turn) {
    throw new DomainError('notFound');
  }
  if (turn.state === 'confirmed') {
    throw new DomainError('turnClosed');
  }
  turn.state = 'discarded';
  return turn;
}
