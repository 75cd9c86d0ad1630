// Opens the replica of the signed-in user's business, and deletes its cache when the session ends.
import {useEffect, useState} from 'react';
import useDevice from '~hooks/useDevice';
import useSession from '~hooks/useSession';
import useToday from '~hooks/useToday';
import StartupScreen from '~screens/startup/StartupScreen';
import {deleteCaches} from '~services/cacheStorage';
import {readHomeTotals} from '~services/homeTotalsStorage';
import {openReplica} from '~services/replica';
import {createSerialQueue} from '~services/serialQueue';
import {ReplicaContext, StoredHomeTotalsContext} from './contexts';
import IndexBuilder from './IndexBuilder';
import QueryProvider from './QueryProvider';
import SyncRunner from './SyncRunner';

const ReplicaProvider = ({children}) => {
  const {storage} = useDevice();
  const {session, request} = useSession();
  const today = useToday();
  const [enqueue] = useState(createSerialQueue);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!session?.businessId) {
      // A failed deletion is repeated at the next start.
      enqueue(() => deleteCaches(storage)).catch(() => {});
      return undefined;
    }
    enqueue(() => readHomeTotals(storage, session))
      .catch(() => null)
      .then(homeTotals => setResult({session, homeTotals}));
    const open = () => openReplica({request, storage, session});
    const opening = enqueue(() => open().catch(open)).catch(() => null);
    opening.then(replica => setResult({session, replica, hasFailed: !replica}));
    return () => {
      enqueue(async () => (await opening)?.close());
    };
  }, [session, request, storage, enqueue, attemptCount]);

  if (!session?.businessId) {
    return children;
  }
  const {replica, homeTotals, hasFailed} =
    result.session === session ? result : {};
  if (hasFailed) {
    return <StartupScreen onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  // The totals hold nothing about earlier days, to which the phone's clock may have been set back.
  const canShowHome = replica || (homeTotals && homeTotals.day <= today);
  if (!canShowHome) {
    return <StartupScreen />;
  }
  return (
    <ReplicaContext value={replica ?? null}>
      <StoredHomeTotalsContext value={homeTotals}>
        <QueryProvider>
          {replica && <SyncRunner />}
          {replica && <IndexBuilder />}
          {children}
        </QueryProvider>
      </StoredHomeTotalsContext>
    </ReplicaContext>
  );
};

export default ReplicaProvider;
