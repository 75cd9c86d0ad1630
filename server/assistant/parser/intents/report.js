// Reads a sentence as a question about the books.
import {MAX_DAY, MIN_DAY} from '@yolkasa/books/limits';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {filterByKind, findRecordId} from '../words/spans.js';
import {findMetric} from './reportMetrics.js';

const SINCE = definePhrases(
  '<date> (beri|bu yana|itibaren|bugune), since( the)? <date>',
);

// The records that can narrow each metric.
const FILTER_KINDS = {
  income: ['customer', 'vehicle'],
  expense: ['vehicle'],
  fuel: ['vehicle'],
  vehicleProfit: ['vehicle'],
  collections: ['customer'],
  customerBalance: ['customer'],
  driverBalance: ['driver'],
};

/** Returns the {from, to} that spans the periods in the sentence, or undefined. */
function readRange(tokens, today) {
  const ranges = filterByKind(tokens, 'date')
    .map(({past, neutral}) => past ?? neutral)
    .filter(Boolean);
  const days = ranges.flatMap(({from, to}) => [from, to]).sort();
  const from = days[0];
  const to =
    from <= today && containsPhrase(tokens, SINCE) ? today : days.at(-1);
  return from >= MIN_DAY && to <= MAX_DAY ? {from, to} : undefined;
}

/** Returns the payload of a `report` action without its answer, or null if no metric fits. */
export function readReport(tokens, today) {
  const metric = findMetric(tokens);
  if (!metric) {
    return null;
  }
  const filters = (FILTER_KINDS[metric] ?? []).map(kind => [
    `${kind}Id`,
    findRecordId(tokens, kind),
  ]);
  return {metric, ...readRange(tokens, today), ...Object.fromEntries(filters)};
}
