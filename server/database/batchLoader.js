import {setImmediate as waitForNextTurn} from 'node:timers/promises';

/**
 * Returns `load(key)`. The calls made in one turn of the event loop share one `loadValues(keys)`, which returns a
 * Map of values or promises. Nothing is cached: a value is always read after it was asked for.
 */
export function createBatchLoader(loadValues) {
  let openBatch = null;

  async function runBatch(keys) {
    await waitForNextTurn();
    openBatch = null;
    return loadValues([...keys]);
  }

  return async key => {
    if (!openBatch) {
      const keys = new Set();
      openBatch = {keys, valuesByKey: runBatch(keys)};
    }
    openBatch.keys.add(key);
    return (await openBatch.valuesByKey).get(key);
  };
}
