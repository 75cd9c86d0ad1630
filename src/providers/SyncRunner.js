// Drives the replica's sync with React Query: a long poll while in front, and the outbox whenever it has work.
import {createSelector} from '@reduxjs/toolkit';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import useDevice from '~hooks/useDevice';
import useReplica, {useReplicaSelector} from '~hooks/useReplica';
import useToday from '~hooks/useToday';
import {syncStateChanged} from '~redux/syncSlice';
import {findNextEntry} from '~services/changeDependencies';

const LONG_POLL_SECONDS = 25;
const RETRY_INTERVAL_MS = 3000;
const HOME_TOTALS_DELAY_MS = 400;

// A pull makes the books apply every unsent change again, so pulls are spaced out while there are many.
const PULL_DELAY_MS_PER_ENTRY = 20;
const MAX_PULL_DELAY_MS = 10_000;

const createRefetchInterval =
  getDelayMs =>
  ({state}) => {
    // React Query's timer would otherwise keep firing throughout a long poll.
    if (state.fetchStatus === 'fetching') {
      return false;
    }
    return state.status === 'error' ? RETRY_INTERVAL_MS : getDelayMs();
  };

function getPullDelayMs({outbox}) {
  const {length} = outbox.filter(entry => entry.status === 'pending');
  return Math.min(1 + length * PULL_DELAY_MS_PER_ENTRY, MAX_PULL_DELAY_MS);
}

const REPEATING_QUERY_OPTIONS = {
  refetchInterval: createRefetchInterval(() => 1),
  refetchIntervalInBackground: true,
  notifyOnChangeProps: [],
  gcTime: 0,
};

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
    refetchInterval: createRefetchInterval(() =>
      getPullDelayMs(store.getState()),
    ),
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

const HomeTotalsSaver = ({isInForeground}) => {
  const {saveHomeTotals} = useReplica();
  const today = useToday();
  const cursor = useReplicaSelector(state => state.cache.cursor);
  const outbox = useReplicaSelector(state => state.outbox);

  useEffect(() => {
    // Timers stop in the background, where the app may be ended at any time.
    if (!isInForeground) {
      saveHomeTotals(today);
      return undefined;
    }
    const timer = setTimeout(() => saveHomeTotals(today), HOME_TOTALS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveHomeTotals, today, cursor, outbox, isInForeground]);
  return null;
};

const SyncRunner = () => {
  const {connectivity} = useDevice();
  const {store} = useReplica();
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
    <>
      {isConnected && isInForeground && <ChangePoller />}
      {isConnected && hasPendingEntries && <OutboxPoller />}
      {hasSaveFailed && <SaveRetrier />}
      <HomeTotalsSaver isInForeground={isInForeground} />
    </>
  );
};

export default SyncRunner;
