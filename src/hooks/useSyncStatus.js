import useReplica, {useReplicaSelector} from './useReplica';

const countEntries = (state, status) =>
  state.outbox.filter(entry => entry.status === status).length;

function getStatus({hasError, isOnline, isBusy}) {
  if (hasError) {
    return 'needsAttention';
  }
  if (!isOnline) {
    return 'offline';
  }
  return isBusy ? 'sending' : 'synced';
}

/** Whether the stored books are still being read into memory. */
export const useIsLoadingBooks = () => useReplica() === null;

/** Whether the first download has yet to end. */
export const useIsDownloading = () =>
  useReplicaSelector(state => state.cache.revision === 0);

/** The state of redux/syncSlice.js. It changes with every pull. */
export const useSyncDetails = () => useReplicaSelector(state => state.sync);

const useSyncStatus = () => {
  const isOnline = useReplicaSelector(
    ({sync}) => sync.isConnected && sync.isServerReachable,
  );
  const isRecovering = useReplicaSelector(({sync}) => sync.isRecovering);
  const hasStorageError = useReplicaSelector(
    ({sync}) => sync.hasSaveFailed || sync.unreadableEntryIds.length > 0,
  );
  const pendingCount = useReplicaSelector(state =>
    countEntries(state, 'pending'),
  );
  const rejectedCount = useReplicaSelector(state =>
    countEntries(state, 'rejected'),
  );
  return {
    status: getStatus({
      hasError: rejectedCount > 0 || hasStorageError,
      isOnline,
      isBusy: pendingCount > 0 || isRecovering,
    }),
    isOnline,
    pendingCount,
    rejectedCount,
  };
};

export default useSyncStatus;
