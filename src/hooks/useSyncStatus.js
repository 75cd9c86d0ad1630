import {useReplicaSelector} from './useReplica';

const countEntries = (state, status) =>
  state.outbox.filter(entry => entry.status === status).length;

function getStatus({rejectedCount, pendingCount, isOnline}) {
  if (rejectedCount > 0) {
    return 'needsAttention';
  }
  if (!isOnline) {
    return 'offline';
  }
  return pendingCount > 0 ? 'sending' : 'synced';
}

export const useHasDownloaded = () =>
  useReplicaSelector(state => state.cache.revision > 0);

export const useDownloadProgress = () =>
  useReplicaSelector(state => state.sync.downloadProgress);

const useSyncStatus = () => {
  const isOnline = useReplicaSelector(
    ({sync}) => sync.isConnected && sync.isServerReachable,
  );
  const pendingCount = useReplicaSelector(state =>
    countEntries(state, 'pending'),
  );
  const rejectedCount = useReplicaSelector(state =>
    countEntries(state, 'rejected'),
  );
  return {
    status: getStatus({rejectedCount, pendingCount, isOnline}),
    isOnline,
    pendingCount,
    rejectedCount,
  };
};

export default useSyncStatus;
