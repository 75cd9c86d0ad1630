import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useReplicaSelector} from './useReplica';
import useServerList from './useServerList';

const PAGE_SIZE = 30;

/** Reloads whenever the books change. */
function useChangeLog(path) {
  const queryClient = useQueryClient();
  const revision = useReplicaSelector(state => state.cache.revision);
  const list = useServerList(path, {pageSize: PAGE_SIZE});

  useEffect(() => {
    queryClient.invalidateQueries({queryKey: [path]});
  }, [queryClient, path, revision]);

  return list;
}

export const useRecentChanges = () => useChangeLog('/history');

/** `isUnsent` means that only this phone has the record. The outbox tells that without a connection. */
export function useRecordHistory(type, id) {
  const list = useChangeLog(`/${type}/${id}/history`);
  const isCreationQueued = useReplicaSelector(state =>
    state.outbox.some(
      ({change, status}) =>
        status === 'pending' && change.action === 'create' && change.id === id,
    ),
  );
  return {
    ...list,
    isUnsent: isCreationQueued || list.error?.code === 'notFound',
  };
}
