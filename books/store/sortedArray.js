// Binary search and in-place updates on arrays sorted oldest first.

/** Returns the index of the first item for which `isBefore` is false, which must be from `start` to `end`. */
export function findPartitionIndex(
  items,
  isBefore,
  start = 0,
  end = items.length,
) {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Searches back from the end in doubling steps, since an item nearly always belongs at or near it. */
export function insertSorted(items, item, compare) {
  let high = items.length;
  let step = 1;
  while (step <= high && compare(items[high - step], item) > 0) {
    high -= step;
    step *= 2;
  }
  if (high === items.length) {
    items.push(item);
    return;
  }
  const low = Math.max(high - step + 1, 0);
  const isBefore = other => compare(other, item) < 0;
  items.splice(findPartitionIndex(items, isBefore, low, high), 0, item);
}

export function removeSorted(items, item, compare) {
  items.splice(
    findPartitionIndex(items, other => compare(other, item) < 0),
    1,
  );
}

/** Returns the half-open index range of the items dated `from` to `to`, both inclusive and optional. */
export const findDateRange = (items, {from, to} = {}) => ({
  start: from ? findPartitionIndex(items, item => item.date < from) : 0,
  end: to ? findPartitionIndex(items, item => item.date <= to) : items.length,
});

export function sliceByDate(items, range) {
  const {start, end} = findDateRange(items, range);
  return items.slice(start, end);
}
