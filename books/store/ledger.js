// Ledger entries grouped into accounts with maintained totals, so that no figure rescans the history.
import {compareLedgerEntries, compareStrings} from './ordering.js';
import {insertSorted, removeSorted} from './sortedArray.js';

const createAccount = () => ({entries: [], total: 0});

const EMPTY_ACCOUNT = Object.freeze(createAccount());

function updateAccount(account, entry, amount, sign) {
  const updateList = sign > 0 ? insertSorted : removeSorted;
  updateList(account.entries, entry, compareLedgerEntries);
  account.total += sign * amount;
}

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

  function addPartyAccount({partyType, partyId}) {
    const account = createAccount();
    partyAccounts[partyType].set(partyId, account);
    return account;
  }

  function addDailyTotal(date) {
    const dailyTotal = {date, income: 0, expense: 0};
    dailyTotalsByDate.set(date, dailyTotal);
    insertSorted(dailyTotals, dailyTotal, (first, second) =>
      compareStrings(first.date, second.date),
    );
    return dailyTotal;
  }

  /** `sign` is 1 to add the entry and -1 to remove it. */
  function updateAccounts(entry, sign) {
    const {date, kind, amount, effect, cashEffect} = entry;
    if (effect !== 0) {
      const account =
        partyAccounts[entry.partyType].get(entry.partyId) ??
        addPartyAccount(entry);
      updateAccount(account, entry, effect, sign);
    }
    if (cashEffect !== 0) {
      updateAccount(generalAccounts.cash, entry, cashEffect, sign);
    }
    if (kind === 'income' || kind === 'expense') {
      updateAccount(generalAccounts[kind], entry, amount, sign);
      const dailyTotal = dailyTotalsByDate.get(date) ?? addDailyTotal(date);
      dailyTotal[kind] += sign * amount;
    }
  }

  return {
    addEntry: entry => updateAccounts(entry, 1),
    removeEntry: entry => updateAccounts(entry, -1),
    getPartyAccount: (partyType, partyId) =>
      partyAccounts[partyType].get(partyId) ?? EMPTY_ACCOUNT,
    getAccount: name => generalAccounts[name],
    listDailyTotals: () => dailyTotals,
  };
}
