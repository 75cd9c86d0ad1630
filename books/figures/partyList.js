import {sumBy} from '../money.js';
import {getAgeing} from './ageing.js';
import {compareByName, getRecordName} from './directory.js';
import {listPartyBalances} from './statement.js';

/** Returns [{party, balance, overdue}] for every party of a type. Only customers can be overdue. */
export const listPartySummaries = (books, partyType, today) =>
  listPartyBalances(books, partyType).map(summary => ({
    ...summary,
    overdue:
      partyType === 'customer'
        ? getAgeing(books, summary.party.id, today).overdue
        : 0,
  }));

/** Archived parties count too. One party is never netted against another. */
export const sumPartySummaries = summaries => ({
  outstanding: sumBy(summaries, ({balance}) => Math.max(balance, 0)),
  overdue: sumBy(summaries, summary => summary.overdue),
});

/** `view` is "name" or "balance", which sort the active parties, or "archived". A search covers both. */
export function filterPartySummaries(summaries, {view, matcher}) {
  const isShown = ({party}) =>
    matcher
      ? matcher([getRecordName(party), party.phone, party.taxNo])
      : party.archived === (view === 'archived');
  return summaries
    .filter(isShown)
    .sort(
      (first, second) =>
        (view === 'balance' && second.balance - first.balance) ||
        compareByName(first.party, second.party),
    );
}
