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

/** Returns the cursor's {position, startRevision}, with the `latest` log row. */
async function resolveCursor({db, businessId}, cursor) {
  const parts = CURSOR_PATTERN.exec(cursor)?.groups;
  const queryLog = () => db('changeLog').where({businessId});
  const latest = await queryLog()
    .orderBy('revision', 'desc')
    .first('revision', 'id', {
      anchorId: queryLog()
        .where({revision: parts?.anchorRevision ?? 0})
        .select('id'),
    });
  if (!latest) {
    throw new DomainError('unauthorized');
  }
  if (!cursor) {
    return {latest, position: 0, startRevision: latest.revision};
  }
  if (
    !parts ||
    parts.anchorId !== latest.anchorId ||
    Number(parts.position) > Number(parts.anchorRevision)
  ) {
    throw new DomainError('cursorExpired');
  }
  return {
    latest,
    position: Number(parts.position),
    startRevision: Number(parts.startRevision),
  };
}

/** Returns one page of record revisions. It ends on a whole revision, so the records of one change arrive together. */
async function fetchUnreadRows({db, businessId}, position) {
  const queryUnreadRows = () =>
    db('recordRevisions')
      .where({businessId})
      .where('revision', '>', position)
      .orderBy('revision');
  const rows = await queryUnreadRows().limit(PAGE_SIZE);
  if (rows.length < PAGE_SIZE) {
    return rows;
  }
  const {revision} = rows.at(-1);
  return [
    ...rows.filter(row => row.revision < revision),
    ...(await queryUnreadRows().where({revision})),
  ];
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
  const {latest, position, startRevision} = await resolveCursor(scope, cursor);
  const rows =
    position < latest.revision ? await fetchUnreadRows(scope, position) : [];
  const {revision} = rows.length < PAGE_SIZE ? latest : rows.at(-1);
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
