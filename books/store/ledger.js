// Ledger entries grouped into accounts with maintained totals, so that no figure rescans the history.
import {compareLedgerEntries, compareStrings} from './ordering.js';
import {insertSorted, removeSorted} from './sortedArray.js';

const createAccount = () => ({entries: [], total: 0});

const EMPTY_ACCOUNT = Object.freeze(createAccount());

export function createLedger() {
  const partyAccounts = {
    customer: new Map(),
    driver: new Map(),
    supplier: new Map(),
  };
  const generalAccounts = {
    cash: createAccount(),
    income: createAccount(),
    expense: createAccount(),
  };
  const dailyTotalsByDate = new Map();
  const dailyTotals = [];

  function ensurePartyAccount({partyType, partyId}) {
    const accounts = partyAccounts[partyType];
    if (!accounts.has(partyId)) {
      accounts.set(partyId, createAccount());
    }
    return accounts.get(partyId);
  }

  function ensureDailyTotal(date) {
    if (!dailyTotalsByDate.has(date)) {
      const dailyTotal = {date, income: 0, expense: 0};
      dailyTotalsByDate.set(date, dailyTotal);
      insertSorted(dailyTotals, dailyTotal, (first, second) =>
        compareStrings(first.date, second.date),
      );
    }
    return dailyTotalsByDate.get(date);
  }

  function updateAccounts(entry, sign, updateList) {
    const updateAccount = (account, amount) => {
      updateList(account.entries, entry, compareLedgerEntries);
      account.total += sign * amount;
    };
    if (entry.effect !== 0) {
      updateAccount(ensurePartyAccount(entry), entry.effect);
    }
    if (entry.cashEffect !== 0) {
      updateAccount(generalAccounts.cash, entry.cashEffect);
    }
    if (entry.kind === 'income' || entry.kind === 'expense') {
      updateAccount(generalAccounts[entry.kind], entry.amount);
      ensureDailyTotal(entry.date)[entry.kind] += sign * entry.amount;
    }
  }

  return {
    addEntry: entry => updateAccounts(entry, 1, insertSorted),
    removeEntry: entry => updateAccounts(entry, -1, removeSorted),
    getPartyAccount: (partyType, partyId) =>
      partyAccounts[partyType].get(partyId) ?? EMPTY_ACCOUNT,
    getAccount: name => generalAccounts[name],
    listDailyTotals: () => dailyTotals,
  };
}
