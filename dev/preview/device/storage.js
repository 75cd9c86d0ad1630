// AsyncStorage's interface over IndexedDB, since localStorage is too small for real books.
import {del, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';
import {readWithinRowLimit} from '../../androidRowLimit';

export const storage = {
  getAllKeys: () => keys(),
  getItem: async key => readWithinRowLimit(await get(key)),
  async getMany(names) {
    const values = await getMany(names);
    return Object.fromEntries(
      names.map((name, index) => [name, readWithinRowLimit(values[index])]),
    );
  },
  setItem: (key, value) => set(key, value),
  setMany: entries => setMany(Object.entries(entries)),
  removeItem: key => del(key),
  removeMany: names => delMany(names),
};
