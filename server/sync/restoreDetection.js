// Lets a phone find out which of the changes that it has seen were lost by a restore from backup.
import {formatVersion, parseRevision} from '@yolkasa/books/changes/versions';
import {DomainError} from '@yolkasa/books/errors';

/** Returns a Map from revision to version. */
export async function findVersions({db, businessId}, revisions) {
  const rows = await db('changeLog')
    .where({businessId})
    .whereIn('revision', revisions)
    .select('revision', 'id');
  return new Map(rows.map(row => [row.revision, formatVersion(row)]));
}

export async function listUnknownVersions(scope, versions) {
  const knownVersions = await findVersions(scope, versions.map(parseRevision));
  return versions.filter(
    version => knownVersions.get(parseRevision(version)) !== version,
  );
}

/** Throws a 410 unless the database holds the change of each idempotency key in `keys`. */
export async function assertKeysKnown({db, businessId}, keys) {
  if (keys.length === 0) {
    return;
  }
  const rows = await db('idempotencyKeys')
    .where({businessId})
    .whereIn('key', keys)
    .select('key');
  if (rows.length < new Set(keys).size) {
    throw new DomainError('cursorExpired');
  }
}
