// Reads the plainest forms of a trip, a collection and a report.
import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {PROVINCES} from '@yolkasa/books/provinces';
import {foldText} from '@yolkasa/books/text';

/** Returns {action, payload}. */
export function parseUtterance({text, customers}) {
  const folded = foldText(text);
  const words = folded.split(/[^a-z]+/);
  const [origin, destination] = words.flatMap(word =>
    PROVINCES.filter(name => foldText(name) === word),
  );
  const trip = / (\d+) ton\D+(\d+)\D*$/.exec(folded);
  if (destination && trip) {
    const price = {tonnage: Number(trip[1]), ratePerTonne: trip[2] * 100};
    return {
      action: 'addTrip',
      payload: {
        origin,
        destination,
        ...price,
        freightPrice: calculateFreightPrice(price),
      },
    };
  }
  const collection = / (\d+) lira (nakit aldim|(in )?cash from)/.exec(folded);
  if (collection) {
    const customer = customers.find(({title}) =>
      words.includes(foldText(title).split(' ')[0]),
    );
    return {
      action: 'collect',
      payload: {
        customerId: customer?.id,
        amount: collection[1] * 100,
        method: 'cash',
      },
    };
  }
  const metric =
    (/gelir|income/.test(folded) && 'income') ||
    (/kasada|much cash/.test(folded) && 'cash');
  return metric
    ? {action: 'report', payload: {metric}}
    : {action: 'unknown', payload: {}};
}
