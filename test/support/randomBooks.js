import {DomainError} from '@yolkasa/books/errors';
import {createChangeRecorder} from '../../dev/demo/changeRecorder.js';
import {createRandom} from '../../dev/demo/random.js';
import {createRandomChange} from './randomChanges.js';
import {BUSINESS_FIELDS} from './testClient.js';

/** Returns a change recorder after `changeCount` random changes, less those that the rules rejected. */
export function createRandomBooks({seed, today, changeCount}) {
  const random = createRandom(seed);
  const recorder = createChangeRecorder({
    businessFields: BUSINESS_FIELDS,
    firstDay: today,
    createId: random.nextId,
  });
  for (let index = 0; index < changeCount; index++) {
    try {
      recorder.applyChange(
        createRandomChange({books: recorder.books, random, today}),
      );
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }
  return recorder;
}
