// Pages through the current version of each record, in the order of the revisions that last wrote them.
import {DomainError} from '@yolkasa/books/errors';
import {findBusiness} from '../business/businessRepository.js';
import {findRecordsByIds} from '../records/recordRepository.js';
import {findVersions} from './restoreDetection.js';

const PAGE_SIZE = 1000;

// position: the revision that the reader has reached.
// startRevision: the latest revision when its download began. Earlier deletions do not concern it.
// anchor: the latest log row when the cursor was issued. A restored database lacks that row's random id.
const CURSOR_PATTERN =
  /^(?<position>\d{1,15})\.(?<startRevision>\d{1,15})\.(?<anchorRevision>\d{1,15})\.(?<anchorId>[\w-]+)$/;

async function parseCursor({db, businessId}, cursor) {
  const parts = CURSOR_PATTERN.exec(cursor)?.groups;
  const anchor =
    parts &&
    (await db('changeLog')
      .where({businessId, revision: parts.anchorRevision})
      .first('id'));
  if (
    !anchor ||
    anchor.id !== parts.anchorId ||
    Number(parts.position) > Number(parts.anchorRevision)
  ) {
    throw new DomainError('cursorExpired');
  }
  return {
    position: Number(parts.position),
    startRevision: Number(parts.startRevision),
  };
}

async function loadItems(scope, rows, today) {
  if (rows.length === 0) {
    return [];
  }
  const recordsByKey = new Map();
  const liveRows = rows.filter(row => !row.isDeleted);
  for (const type of new Set(liveRows.map(row => row.type))) {
    const ids = liveRows.filter(row => row.type === type).map(row => row.id);
    const records =
      type === 'business'
        ? [await findBusiness(scope.db, scope.businessId, today)]
        : await findRecordsByIds(scope, type, ids);
    records.forEach(record => recordsByKey.set(`${type}/${record.id}`, record));
  }
  const versions = await findVersions(
    scope,
    rows.map(row => row.revision),
  );
  return rows.map(({type, id, revision}) => ({
    type,
    id,
    version: versions.get(revision),
    record: recordsByKey.get(`${type}/${id}`) ?? null,
  }));
}

/** Returns the page that follows `cursor`. `scope.db` must be a snapshot transaction. */
export async function readChanges(scope, cursor, today) {
  const {db, businessId} = scope;
  const latest = await db('changeLog')
    .where({businessId})
    .orderBy('revision', 'desc')
    .first('revision', 'id');
  if (!latest) {
    throw new DomainError('unauthorized');
  }
  const {position, startRevision} = cursor
    ? await parseCursor(scope, cursor)
    : {position: 0, startRevision: latest.revision};
  const queryUnreadRows = () =>
    db('recordRevisions')
      .where({businessId})
      .where('revision', '>', position)
      .orderBy('revision');

  // A page ends on a whole revision, so the records of one change arrive together.
  const lastRow = await queryUnreadRows()
    .offset(PAGE_SIZE - 1)
    .first('revision');
  const revision = lastRow?.revision ?? latest.revision;
  const rows = await queryUnreadRows().where('revision', '<=', revision);
  return {
    items: await loadItems(
      scope,
      rows.filter(row => !row.isDeleted || row.revision > startRevision),
      today,
    ),
    cursor: [revision, startRevision, latest.revision, latest.id].join('.'),
    revision,
    latestRevision: latest.revision,
    more: revision < latest.revision,
  };
}
