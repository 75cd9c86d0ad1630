// Compares the changes that the phones accepted with what the server answered, as observed at the server.
import {listBlockedEntries} from '../../../src/services/changeDependencies.js';

export function createChangeAudit(send) {
  const revisionsByKey = new Map();
  const acceptedEntries = new Map();
  const discardedEntryIds = new Set();
  const appliedRequests = [];

  function recordResponse(request, {status, headers}) {
    const key = request.headers['idempotency-key'];
    const revisions = revisionsByKey.get(key) ?? new Set();
    if (key && status < 300) {
      revisionsByKey.set(key, revisions.add(headers.revision));
      appliedRequests.push(request);
    } else if (request.method === 'DELETE' && status === 404) {
      revisionsByKey.set(key, revisions);
    }
  }

  return {
    appliedRequests,
    async send(request) {
      const response = await send(request);
      recordResponse(request, response);
      return response;
    },
    recordAccepted: entries =>
      entries.forEach(entry => acceptedEntries.set(entry.id, entry)),
    recordDiscarded: entries =>
      entries.forEach(entry => discardedEntryIds.add(entry.id)),

    /** Returns lists that are all empty when every change is applied once or awaits the user. */
    findViolations(phones) {
      const unresolvedEntries = phones.flatMap(phone => [
        ...phone.listRejectedEntries(),
        ...listBlockedEntries(phone.listEntries()),
      ]);
      const isUnresolved = ({id}) =>
        unresolvedEntries.some(entry => entry.id === id);
      const isApplied = ({key}) => revisionsByKey.has(key);
      return {
        appliedTwice: [...revisionsByKey].filter(
          ([, revisions]) => revisions.size > 1,
        ),
        appliedButRejected: unresolvedEntries.filter(isApplied),
        lost: [...acceptedEntries.values()].filter(
          entry =>
            !isApplied(entry) &&
            !isUnresolved(entry) &&
            !discardedEntryIds.has(entry.id),
        ),
        stillQueued: phones
          .flatMap(phone => phone.listEntries())
          .filter(entry => !isUnresolved(entry)),
      };
    },
  };
}
