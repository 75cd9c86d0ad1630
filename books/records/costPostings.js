// The postings of any cost: a trip's cost line, a fuel entry or an expense.

/** A cost with a `method` is paid now. One with only a party goes on that party's account. */
export function listCostPostings(cost) {
  const expense = {...cost, kind: 'expense'};
  if (cost.method || !cost.partyType) {
    return [
      {...expense, cashEffect: cost.method === 'cash' ? -cost.amount : 0},
    ];
  }
  if (cost.partyType === 'driver') {
    return [expense, {...cost, kind: 'earning', effect: cost.amount}];
  }
  if (cost.partyType === 'customer') {
    return [expense, {...cost, kind: 'collection', effect: -cost.amount}];
  }
  return [{...expense, effect: cost.amount}];
}
