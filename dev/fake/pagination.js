import {compareRecords} from '@yolkasa/books/store/ordering';
import {decodeCursor, encodeCursor} from '../../server/http/pagination.js';

/**
 * Returns {items, next}, newest first, with the server's cursors.
 * `getSortKey` gives an item's `sortColumns`, and `compare` orders those keys oldest first.
 */
export function getPage(
  items,
  {limit, after},
  {sortColumns, compare = compareRecords, getSortKey = item => item},
) {
  const cursorKey = after && decodeCursor(after, sortColumns);
  const olderItems = items
    .filter(item => !cursorKey || compare(getSortKey(item), cursorKey) < 0)
    .sort((first, second) => compare(getSortKey(second), getSortKey(first)));
  return {
    items: olderItems.slice(0, limit),
    next:
      olderItems.length > limit
        ? encodeCursor(getSortKey(olderItems[limit - 1]), sortColumns)
        : null,
  };
}
