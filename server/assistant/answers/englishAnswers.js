import {formatMoney} from '@yolkasa/books/format';

const formatLira = amount => formatMoney(amount, 'en');
const formatResult = amount =>
  `a ${amount < 0 ? 'loss' : 'profit'} of ${formatLira(Math.abs(amount))}`;
const formatParties = parties =>
  parties.map(({name, amount}) => `${name} (${formatLira(amount)})`).join(', ');

export const ENGLISH_ANSWERS = {
  income: ({period, customer, plate, total}) =>
    `${period}, your income${customer ? ` from ${customer}` : ''}${plate ? ` with ${plate}` : ''} came to ${formatLira(total)}.`,

  expense: ({period, plate, total}) =>
    `${period}, your expenses${plate ? ` for ${plate}` : ''} came to ${formatLira(total)}.`,

  fuel: ({period, plate, total}) =>
    `${period}, you spent ${formatLira(total)} on fuel${plate ? ` for ${plate}` : ''}.`,

  collections: ({period, customer, total}) =>
    `${period}, you collected ${formatLira(total)} from ${customer ?? 'all customers'}.`,

  net: ({period, income, expense, net}) =>
    `${period}, you made ${formatResult(net)}: income ${formatLira(income)}, expenses ${formatLira(expense)}.`,

  cash: ({period, balance, cashIn, cashOut}) =>
    cashIn === undefined
      ? `You have ${formatLira(balance)} in cash.`
      : `${period}, ${formatLira(cashIn)} came in and ${formatLira(cashOut)} went out, leaving ${formatLira(balance)} in cash.`,

  receivables: ({total, largest}) =>
    total === 0
      ? 'No customer owes you anything right now.'
      : `Customers owe you ${formatLira(total)} right now. Largest: ${formatParties(largest)}.`,

  payables: ({total, largest}) =>
    total === 0
      ? 'You owe nothing right now.'
      : `You owe ${formatLira(total)} right now. Largest: ${formatParties(largest)}.`,

  customerBalance({customer, balance, overdue}) {
    if (!customer) {
      return "I couldn't tell which customer you mean. Ask again with the full name.";
    }
    if (balance === 0) {
      return `${customer} owes you nothing right now.`;
    }
    if (balance < 0) {
      return `${customer} is ${formatLira(-balance)} in credit right now.`;
    }
    const overduePart =
      {0: 'None', [balance]: 'All'}[overdue] ?? formatLira(overdue);
    return `${customer} owes you ${formatLira(balance)} right now. ${overduePart} of it is overdue.`;
  },

  driverBalance({driver, balance, total, largest}) {
    if (!driver) {
      return total === 0
        ? 'You owe your drivers nothing right now.'
        : `You owe your drivers ${formatLira(total)} right now. Largest: ${formatParties(largest)}.`;
    }
    if (balance === 0) {
      return `You and ${driver} are settled up.`;
    }
    return balance > 0
      ? `You owe ${driver} ${formatLira(balance)} right now.`
      : `${driver} owes you ${formatLira(-balance)} right now.`;
  },

  vehicleProfit({period, plate, ranking}) {
    if (ranking.length === 0) {
      return `${period}, ${plate ?? 'your vehicles'} had no completed trips and no fuel.`;
    }
    const [best] = ranking;
    const worst = ranking.at(-1);
    return ranking.length === 1
      ? `${period}, ${best.plate} made ${formatResult(best.profit)}: freight ${formatLira(best.freight)}, fuel and trip costs ${formatLira(best.costs)}.`
      : `${period}, ${best.plate} did best with ${formatResult(best.profit)}. ${worst.plate} came last with ${formatResult(worst.profit)}.`;
  },
};
