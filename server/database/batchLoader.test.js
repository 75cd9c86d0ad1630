import {createBatchLoader} from './batchLoader.js';

const mapToUpperCase = async keys =>
  new Map(keys.map(key => [key, key.toUpperCase()]));

test('simultaneous calls share one load of their distinct keys', async () => {
  const loadValues = jest.fn(mapToUpperCase);
  const load = createBatchLoader(loadValues);
  expect(await Promise.all(['a', 'b', 'a'].map(load))).toEqual(['A', 'B', 'A']);
  expect(loadValues.mock.calls).toEqual([[['a', 'b']]]);
});

test('a call does not join a load that has already started', async () => {
  let loadCount = 0;
  let lateResult;
  const load = createBatchLoader(async ([key]) => {
    loadCount += 1;
    lateResult ??= load(key);
    return new Map([[key, loadCount]]);
  });
  expect([await load('a'), await lateResult]).toEqual([1, 2]);
});

test('a failed load does not affect the next one', async () => {
  const load = createBatchLoader(
    jest.fn(mapToUpperCase).mockRejectedValueOnce(new Error('timeout')),
  );
  await expect(load('a')).rejects.toThrow('timeout');
  expect(await load('a')).toBe('A');
});
