import {useMemo} from 'react';
import {
  listBlockedEntries,
  listDependentEntries,
} from '~services/changeDependencies';
import {useReplicaSelector} from './useReplica';

const selectEntries = state => state.outbox;

/** The number of later changes that wait for `entry`. */
export const useDependentCount = entry => {
  const entries = useReplicaSelector(selectEntries);
  return useMemo(
    () =>
      listDependentEntries(entries, other => other === entry).filter(
        other => other.status === 'pending' && !other.lostVersion,
      ).length,
    [entries, entry],
  );
};

/** The unsent entries of the outbox, in sending order. */
const useOutbox = () => {
  const entries = useReplicaSelector(selectEntries);
  return useMemo(
    () => ({
      rejectedEntries: entries.filter(entry => entry.status === 'rejected'),
      pendingEntries: entries.filter(entry => entry.status === 'pending'),
      blockedEntries: new Set(listBlockedEntries(entries)),
    }),
    [entries],
  );
};

export default useOutbox;
