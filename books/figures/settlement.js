// A driver's or supplier's statement, summed by the kind of movement.
import {sumBy} from '../money.js';

const MOVEMENT_KINDS = [
  'salary',
  'earning',
  'reimbursement',
  'fuel',
  'expense',
  'advance',
  'payout',
  'collection',
];

export const isReimbursement = ({kind, category}) =>
  kind === 'earning' && category !== 'driverPay';

function getMovementKind({kind, category}) {
  if (isReimbursement({kind, category})) {
    return 'reimbursement';
  }
  return kind === 'expense' && category === 'fuel' ? 'fuel' : kind;
}

/** Returns [{kind, count, amount}] for the kinds in `rows`. The signed amounts lead from the opening to the closing balance. */
export const summarizeMovements = rows =>
  MOVEMENT_KINDS.map(kind => {
    const kindRows = rows.filter(({entry}) => getMovementKind(entry) === kind);
    return {
      kind,
      count: kindRows.length,
      amount: sumBy(kindRows, ({entry}) => entry.effect),
    };
  }).filter(({count}) => count > 0);
