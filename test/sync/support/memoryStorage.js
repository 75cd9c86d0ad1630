// The AsyncStorage calls that the replica makes, over a Map, with Android's 2 MB row limit.
import {readWithinRowLimit} from '../../../dev/androidRowLimit.js';

/** Every call goes through `intercept(methodName, run)`, which may fail in place of, or after, `run()`. */
export function createMemoryStorage(rows, intercept) {
  const methods = {
    getAllKeys: () => [...rows.keys()],
    getMany: keys =>
      Object.fromEntries(
        keys.map(key => [key, readWithinRowLimit(rows.get(key))]),
      ),
    setMany: entries =>
      Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
    removeMany: keys => keys.forEach(key => rows.delete(key)),
  };
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async argument => intercept(name, () => method(argument)),
    ]),
  );
}
