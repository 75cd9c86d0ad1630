// Binary search and in-place updates on arrays sorted oldest first.

/** Returns the index of the first item for which `isBefore` is false. */
export function findPartitionIndex(items, isBefore) {
  let low = 0;
  let high = items.length;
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

export function insertSorted(items, item, compare) {
  if (items.length === 0 || compare(items[items.length - 1], item) < 0) {
    items.push(item);
  } else {
    items.splice(
      findPartitionIndex(items, other => compare(other, item) < 0),
      0,
      item,
    );
  }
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
