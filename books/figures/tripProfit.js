import {MAX_TONNAGE} from '../limits.js';
import {multiplyByQuantity, multiplyByRatio, sumAmounts} from '../money.js';
import {COST_KINDS} from '../records/tripCosts.js';

/**
 * Returns the freight price less the cost lines. `perTripPay` is the driver's current default pay, which
 * applies until completion fixes `driverPay`. `profitAfterDriverPay` is null when no default pay applies.
 */
export function calculateTripProfit(
  {freightPrice, costs, driverPay},
  perTripPay = 0,
) {
  const costsByKind = Object.fromEntries(
    COST_KINDS.map(kind => [
      kind,
      sumAmounts(costs.filter(line => line.kind === kind)),
    ]),
  );
  const totalCosts = sumAmounts(costs);
  const profit = freightPrice - totalCosts;
  const defaultDriverPay =
    costsByKind.driverPay > 0 ? 0 : (driverPay ?? perTripPay);
  return {
    costsByKind,
    totalCosts,
    profit,
    marginPercent:
      freightPrice > 0 ? multiplyByRatio(profit, 100, freightPrice) : null,
    defaultDriverPay,
    profitAfterDriverPay:
      defaultDriverPay > 0 ? profit - defaultDriverPay : null,
  };
}

export const getTripProfit = (books, trip) =>
  calculateTripProfit(trip, books.get('drivers', trip.driverId)?.perTripPay);

const toAmount = value => (typeof value === 'number' ? value : 0);

/** The profit of a trip being typed, where an empty or unparsable amount counts as zero. */
export const getDraftTripProfit = (books, draft) =>
  getTripProfit(books, {
    ...draft,
    freightPrice: toAmount(draft.freightPrice),
    costs: draft.costs.map(line => ({...line, amount: toAmount(line.amount)})),
  });

/** Returns tonnage × rate, or null unless both are valid. */
export function calculateFreightPrice({tonnage, ratePerTonne}) {
  const isComplete =
    toAmount(tonnage) > 0 &&
    tonnage <= MAX_TONNAGE &&
    toAmount(ratePerTonne) > 0;
  return isComplete ? multiplyByQuantity(ratePerTonne, tonnage) : null;
}
