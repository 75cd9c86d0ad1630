// Balances and statements of customers, drivers and suppliers.
import {PARTY_RECORD_TYPES} from '../records/parties.js';
import {getAccountActivity} from './runningBalance.js';

export const getParty = (books, partyType, partyId) =>
  books.get(PARTY_RECORD_TYPES[partyType], partyId);

/** Positive when a customer owes the business, or when the business owes a driver or supplier. */
export const getPartyBalance = (books, partyType, partyId) =>
  (getParty(books, partyType, partyId)?.openingBalance ?? 0) +
  books.getPartyAccount(partyType, partyId).total;

export const listPartyBalances = (books, partyType) =>
  books.list(PARTY_RECORD_TYPES[partyType]).map(party => ({
    partyType,
    party,
    balance: getPartyBalance(books, partyType, party.id),
  }));

/** Returns {opening, closing, rows: [{entry, balance}]}, newest first. */
export function getStatement(books, {partyType, partyId, ...range}) {
  const {entries} = books.getPartyAccount(partyType, partyId);
  const balance = getPartyBalance(books, partyType, partyId);
  return getAccountActivity({entries, balance, effectField: 'effect'}, range);
}

/** A statement row in the API's shape. */
export function toStatementItem({entry, balance}) {
  const {
    date,
    kind,
    category,
    effect,
    method,
    note,
    sourceType,
    sourceId,
    recordType,
  } = entry;
  return {
    date,
    kind,
    category,
    amount: effect,
    balance,
    method,
    note,
    sourceType,
    sourceId,
    recordType,
  };
}

/** Returns "owesYou", "youOwe" or "settled", from the business's side. */
export function getBalanceSide(partyType, balance) {
  if (balance === 0) {
    return 'settled';
  }
  const isReceivable = partyType === 'customer' ? balance > 0 : balance < 0;
  return isReceivable ? 'owesYou' : 'youOwe';
}
