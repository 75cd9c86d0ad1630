// What the collection and payment form shows before saving.
import {sumBy} from '../money.js';
import {listLedgerEntries} from '../postings.js';
import {sliceByDate} from '../store/sortedArray.js';
import {getPartyBalance} from './statement.js';

const sumEffectOnParty = (type, record, partyId) =>
  sumBy(listLedgerEntries(type, record), entry =>
    entry.partyId === partyId ? entry.effect : 0,
  );

/**
 * Returns the party's balance without the transfer and with it. `settlingAmount` is the amount of this
 * type of transfer that brings the balance to zero, or 0 when it would move the balance the other way.
 */
export function previewTransfer(books, type, draft, savedRecord) {
  const {partyType, partyId, amount} = draft;
  const savedEffect = savedRecord
    ? sumEffectOnParty(type, savedRecord, partyId)
    : 0;
  const balanceBefore =
    getPartyBalance(books, partyType, partyId) - savedEffect;
  const effectSign = sumEffectOnParty(
    type,
    {partyType, partyId, amount: 1},
    partyId,
  );
  return {
    balanceBefore,
    balanceAfter:
      balanceBefore +
      (typeof amount === 'number' ? sumEffectOnParty(type, draft, partyId) : 0),
    settlingAmount: Math.max(-effectSign * balanceBefore, 0),
  };
}

/** Returns the method last used with the party, or else with anyone. */
export const findLastMethod = (books, type, partyId) =>
  (books.listBy(type, 'partyId', partyId).at(-1) ?? books.list(type).at(-1))
    ?.method ?? 'cash';

/** A payment to a driver is a payout while it stays within what the driver is owed, and an advance beyond that. */
export function suggestPaymentKind(books, {partyId, amount}) {
  const balance = getPartyBalance(books, 'driver', partyId);
  const exceedsBalance = typeof amount === 'number' && amount > balance;
  return balance > 0 && !exceedsBalance ? 'payout' : 'advance';
}

export const hasIdenticalTransfer = (books, type, {partyId, date, amount}) =>
  sliceByDate(books.listBy(type, 'partyId', partyId), {
    from: date,
    to: date,
  }).some(other => other.amount === amount);
