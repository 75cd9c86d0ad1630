import {randomUUID} from 'node:crypto';
import {MAX_COST_LINES, MAX_NOTE_LENGTH} from '@yolkasa/books/limits';
import {draftRemoved, draftSaved} from '../../src/redux/draftsSlice.js';
import {expectPhonesToEqualServer} from './support/bookAssertions.js';
import {failBeforeCall, limitFault} from './support/faults.js';
import {passThrough} from './support/phone.js';
import {setUpFirms} from './support/setUpFirms.js';

const PAGE_SIZE = 1000;
// Three bytes a character in UTF-8.
const LONGEST_NOTE = '₺'.repeat(MAX_NOTE_LENGTH);

const {createFirm} = setUpFirms();

const isRead = methodName => methodName === 'getMany';
const findKey = (phone, pattern) =>
  [...phone.rows.keys()].find(key => pattern.test(key));
const getState = phone => phone.replica.store.getState();

/** Replaces the change feed with `pageCount` pages of copies of `record`. The cursor is the page number. */
function createFeed(record, pageCount) {
  return jest.fn(async ({path}) => {
    const pageNumber = Number(/after=(\d+)&/.exec(path)?.[1] ?? 0) + 1;
    const items = Array.from({length: PAGE_SIZE}, (_, index) => {
      const id = randomUUID();
      const createdRevision = pageNumber * PAGE_SIZE + index;
      return {
        type: 'collections',
        id,
        record: {...record, id, createdRevision},
      };
    });
    return {
      status: 200,
      headers: {'yolkasa-api': '1'},
      body: {
        items,
        cursor: String(pageNumber),
        revision: pageNumber,
        latestRevision: pageCount,
        more: pageNumber < pageCount,
      },
    };
  });
}

async function pullUntilCutOff(phone, feed) {
  phone.interceptRequest = request =>
    request.path.includes('after=2&') ? failBeforeCall() : feed(request);
  await expect(phone.replica.pullChanges()).rejects.toThrow();
  phone.interceptRequest = feed;
}

describe('the cache', () => {
  test('7,000 rows and one queued entry survive a restart', async () => {
    const {phone, defaults, createCollection} = await createFirm();
    phone.interceptRequest = createFeed(await createCollection(), 7);
    await phone.replica.pullChanges();
    await phone.createRecord('fuel', defaults.fuel);

    await phone.restart();

    expect(phone.getBooks().list('collections')).toHaveLength(7000);
    expect(phone.getBooks().list('fuel')).toHaveLength(1);
  });

  test('each later pull reaches the disk too', async () => {
    const {phone, owner, createDebit} = await createFirm();
    for (const amount of [1, 2, 3]) {
      await createDebit({amount});
      await phone.synchronize();
    }

    await phone.restart();

    await expectPhonesToEqualServer([phone], owner);
  });

  test('a bucket of more than 2 MB is split into readable rows', async () => {
    const {phone, createTrip} = await createFirm();
    const costs = Array(MAX_COST_LINES).fill({
      kind: 'toll',
      amount: 1,
      note: LONGEST_NOTE,
    });
    await Promise.all(Array.from({length: 15}, () => createTrip({costs})));
    await phone.synchronize();

    await phone.restart();

    expect(phone.getBooks().list('trips')).toHaveLength(15);
  });

  test('a first download that is cut off resumes after a restart', async () => {
    const {phone, owner, createCollection} = await createFirm();
    const feed = createFeed(await createCollection(), 3);
    await phone.signOut();
    await phone.signIn(owner);
    await pullUntilCutOff(phone, feed);
    await phone.replica.saveState();

    await phone.restart();
    await phone.replica.pullChanges();

    expect(feed).toHaveBeenCalledTimes(3);
    expect(phone.getBooks().list('collections')).toHaveLength(3000);
  });

  test('a later download that is cut off changes nothing until it ends', async () => {
    const {phone, createCollection} = await createFirm();

    await pullUntilCutOff(phone, createFeed(await createCollection(), 3));
    expect(phone.getBooks().list('collections')).toHaveLength(0);

    await phone.replica.pullChanges();
    expect(phone.getBooks().list('collections')).toHaveLength(3000);
  });

  test.each([
    ['truncated', /:0\.0$/, text => text.slice(0, 50)],
    ['over the row limit', /:0\.0$/, () => LONGEST_NOTE.repeat(1000)],
    ['empty', /:0\.0$/, () => '{"version":1,"data":[]}'],
    [
      'of an unknown record type',
      /:0\.0$/,
      text => text.replace('"vehicles"', '"boats"'),
    ],
    ['a truncated cursor', /:cursor$/, text => text.slice(0, 5)],
  ])(
    'a row that is %s leads to a fresh download and keeps the outbox',
    async (name, keyPattern, corrupt) => {
      const {phone, owner, defaults} = await createFirm();
      await phone.createRecord('fuel', defaults.fuel);
      const key = findKey(phone, keyPattern);
      phone.rows.set(key, corrupt(phone.rows.get(key)));

      await phone.restart();
      expect(getState(phone).cache.revision).toBe(0);

      await phone.synchronize();
      await expectPhonesToEqualServer([phone], owner);
      expect(phone.getBooks().list('fuel')).toHaveLength(1);
    },
  );

  test('a sent change stays in the outbox while the cache cannot be saved', async () => {
    const {phone, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    await phone.replica.sendOutbox();
    phone.interceptStorage = limitFault(
      failBeforeCall,
      Infinity,
      name => name === 'setMany',
    );

    await phone.replica.pullChanges();
    await phone.restart();

    expect(phone.listEntries()).toMatchObject([{status: 'sent'}]);
    expect(phone.getBooks().list('fuel')).toHaveLength(1);
  });

  test('the next save repeats one that failed', async () => {
    const {phone, owner, createDebit} = await createFirm();
    await createDebit();
    phone.interceptStorage = failBeforeCall;
    await phone.replica.pullChanges();
    expect(getState(phone).sync.hasSaveFailed).toBe(true);

    phone.interceptStorage = passThrough;
    await phone.replica.saveState();
    await phone.restart();

    await expectPhonesToEqualServer([phone], owner);
  });
});

describe('the outbox', () => {
  test('it is intact after a read throws at start-up', async () => {
    const {phone, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    const entries = phone.listEntries();
    phone.interceptStorage = limitFault(failBeforeCall, 1, isRead);
    await expect(phone.restart()).rejects.toThrow();

    await phone.restart();

    expect(phone.listEntries()).toEqual(entries);
  });

  test('a change that cannot be stored is refused and not shown', async () => {
    const {phone, defaults} = await createFirm();
    phone.interceptStorage = failBeforeCall;

    await expect(
      phone.createRecord('fuel', defaults.fuel),
    ).rejects.toMatchObject({code: 'storage'});

    expect(phone.getBooks().list('fuel')).toEqual([]);
  });

  test('a corrupt row is reported and does not hold up the others', async () => {
    const {phone, defaults} = await createFirm();
    await phone.createRecord('fuel', defaults.fuel);
    await phone.createRecord('debits', defaults.debits);
    const [corruptEntry, intactEntry] = phone.listEntries();
    phone.rows.set(findKey(phone, new RegExp(corruptEntry.id)), '{"vers');

    await phone.restart();

    expect(phone.listEntries()).toEqual([intactEntry]);
    expect(getState(phone).sync.unreadableEntryIds).toEqual([corruptEntry.id]);
  });
});

describe('drafts', () => {
  const createDraft = (key, noteCount) => ({
    key,
    values: {note: LONGEST_NOTE.repeat(noteCount)},
  });

  async function listKeysAfterRestart(actions) {
    const {phone} = await createFirm();
    for (const action of actions) {
      phone.replica.store.dispatch(action);
      await phone.replica.saveState();
    }
    await phone.restart();
    return getState(phone).drafts.items.map(draft => draft.key);
  }

  test('drafts of more than 2 MB in total survive a restart', async () => {
    const drafts = [createDraft('first', 500), createDraft('second', 500)];

    expect(
      await listKeysAfterRestart(drafts.map(draft => draftSaved(draft))),
    ).toEqual(['first', 'second']);
  });

  test('a draft over the row limit does not make the others unreadable', async () => {
    const drafts = [createDraft('oversized', 800), createDraft('small', 1)];

    expect(
      await listKeysAfterRestart(drafts.map(draft => draftSaved(draft))),
    ).toEqual(['small']);
  });

  test('a removed draft does not return', async () => {
    const actions = [
      draftSaved(createDraft('first', 1)),
      draftSaved(createDraft('second', 1)),
      draftRemoved('first'),
    ];

    expect(await listKeysAfterRestart(actions)).toEqual(['second']);
  });
});
