// Drives the replica's sync with React Query: a long poll while in front, and the outbox whenever it has work.
import {createSelector} from '@reduxjs/toolkit';
import {
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import useDevice from '~hooks/useDevice';
import useReplica, {useReplicaSelector} from '~hooks/useReplica';
import {syncStateChanged} from '~redux/syncSlice';
import {findNextEntry} from '~services/changeDependencies';

const LONG_POLL_SECONDS = 25;
const RETRY_INTERVAL_MS = 3000;

const REPEATING_QUERY_OPTIONS = {
  refetchInterval: query =>
    query.state.status === 'error' ? RETRY_INTERVAL_MS : 1,
  refetchIntervalInBackground: true,
  notifyOnChangeProps: [],
  gcTime: 0,
};

// The replica tracks connectivity and retries itself.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false}},
  });

const selectIsConnected = state => state.sync.isConnected;
const selectHasSaveFailed = state => state.sync.hasSaveFailed;
const selectHasPendingEntries = createSelector(
  state => state.outbox,
  entries => findNextEntry(entries) !== undefined,
);

// Unmounting aborts the request, which a suspended app or a changed network would leave hanging.
const ChangePoller = () => {
  const {pullChanges, store} = useReplica();
  useQuery({
    ...REPEATING_QUERY_OPTIONS,
    queryKey: ['changes'],
    async queryFn({signal}) {
      // Neither the first pull nor the one after a failure waits, so that the status is known at once.
      const {isServerReachable, lastPulledAt} = store.getState().sync;
      await pullChanges({
        waitSeconds: isServerReachable && lastPulledAt ? LONG_POLL_SECONDS : 0,
        signal,
      });
      return null;
    },
  });
  return null;
};

const OutboxPoller = () => {
  const {sendOutbox} = useReplica();
  useQuery({
    ...REPEATING_QUERY_OPTIONS,
    queryKey: ['outbox'],
    queryFn: () => sendOutbox().then(() => null),
  });
  return null;
};

const SaveRetrier = () => {
  const {saveState} = useReplica();
  useQuery({
    ...REPEATING_QUERY_OPTIONS,
    refetchInterval: RETRY_INTERVAL_MS,
    queryKey: ['save'],
    queryFn: () => saveState(),
  });
  return null;
};

const SyncRunner = ({children}) => {
  const {connectivity} = useDevice();
  const {store} = useReplica();
  const [queryClient] = useState(createQueryClient);
  const [isInForeground, setIsInForeground] = useState(true);
  const isConnected = useReplicaSelector(selectIsConnected);
  const hasPendingEntries = useReplicaSelector(selectHasPendingEntries);
  const hasSaveFailed = useReplicaSelector(selectHasSaveFailed);

  useEffect(
    () =>
      connectivity.subscribe(value =>
        store.dispatch(syncStateChanged({isConnected: value})),
      ),
    [connectivity, store],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {isConnected && isInForeground && <ChangePoller />}
      {isConnected && hasPendingEntries && <OutboxPoller />}
      {hasSaveFailed && <SaveRetrier />}
      {children}
    </QueryClientProvider>
  );
};

export default SyncRunner;
