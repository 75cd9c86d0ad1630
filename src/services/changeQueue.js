// Checks a change against the phone's books and turns it into an outbox entry.
import {resolveChange} from '@yolkasa/books/changes/resolveChange';
import {createEntry, getNextSequence} from './outboxEntries';

export function createChangeQueue({outbox, projection, clock, createId}) {
  const getTimestamp = () => new Date(clock.now()).toISOString();

  // Later than every known row, so that a slow clock cannot sort a new row before older ones.
  const createEnteredAt = () =>
    new Date(
      Math.max(
        clock.now(),
        Date.parse(projection.getSnapshot().getLatestEnteredAt()) + 1,
      ),
    ).toISOString();

  /** Returns {record, entry}, or throws a DomainError. `entry` is null when the change has no effect. */
  function prepareEntry(input) {
    const change = {
      ...input,
      id: input.id ?? createId(),
      enteredAt: createEnteredAt(),
    };
    const queuedAt = getTimestamp();
    const books = projection.getSnapshot();
    const previous = books.get(change.type, change.id);
    const {record, writes} = projection.evaluateEntry({change, queuedAt});
    if (writes.length === 0) {
      return {record, entry: null};
    }
    const entry = createEntry({
      change: resolveChange(change, previous, record),
      record: record ?? previous,
      queuedAt,
      getRecord: books.get,
      createId,
    });
    return {record, entry};
  }

  return {
    prepareEntry,

    /** Checks `change` against the books and resolves with the record once the change is on disk. */
    async submitChange(change) {
      let savedRecord;
      await outbox.updateEntries(entries => {
        const {record, entry} = prepareEntry(change);
        savedRecord = record;
        return entry
          ? {saved: [{...entry, sequence: getNextSequence(entries)}]}
          : {};
      });
      return savedRecord;
    },

    /** Returns the error that submitting `change` would throw, or null. */
    findChangeError(change) {
      try {
        projection.evaluateEntry({change, queuedAt: getTimestamp()});
        return null;
      } catch (error) {
        return error;
      }
    },
  };
}
