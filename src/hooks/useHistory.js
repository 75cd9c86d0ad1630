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

export const useRecordHistory = (type, id) =>
  useChangeLog(`/${type}/${id}/history`);
