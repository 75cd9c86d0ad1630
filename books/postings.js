// Turns a record into its ledger entries. Every figure is a sum over these entries.
import {getDefinition} from './records/index.js';

/**
 * Returns the ledger entries of `record`, reading nothing else.
 *
 * `amount` is positive. `effect` is the signed change in the party's balance, and `cashEffect` that of
 * the cash on hand: the cash book is the entries with a cashEffect. Kind "transfer" moves only cash.
 */
export function listLedgerEntries(type, record) {
  const {listPostings, sourceType} = getDefinition(type);
  if (!listPostings) {
    return [];
  }
  return listPostings(record)
    .filter(posting => posting.amount !== 0)
    .map((posting, position) => ({
      date: posting.date ?? record.date,
      enteredAt: posting.enteredAt ?? record.enteredAt,
      sourceId: record.id,
      position,
      recordType: type,
      sourceType: sourceType ?? (record.turnId ? 'assistant' : 'manual'),
      kind: posting.kind,
      category: posting.category ?? null,
      amount: posting.amount,
      effect: posting.effect ?? 0,
      cashEffect: posting.cashEffect ?? 0,
      method: posting.method ?? null,
      partyType: posting.partyType ?? null,
      partyId: posting.partyId ?? null,
      vehicleId: posting.vehicleId ?? null,
      dueDate: posting.dueDate ?? null,
      note: posting.note ?? record.note ?? null,
    }));
}
