// Opens the replica of the signed-in user's business, and deletes its cache when the session ends.
import {useEffect, useState} from 'react';
import useDevice from '~hooks/useDevice';
import useSession from '~hooks/useSession';
import StartupScreen from '~screens/startup/StartupScreen';
import {deleteCaches} from '~services/cacheStorage';
import {openReplica} from '~services/replica';
import {createSerialQueue} from '~services/serialQueue';
import {ReplicaContext} from './contexts';
import SyncRunner from './SyncRunner';

const ReplicaProvider = ({children}) => {
  const {storage} = useDevice();
  const {session, request} = useSession();
  const [enqueue] = useState(createSerialQueue);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!session?.businessId) {
      // A failed deletion is repeated at the next start.
      enqueue(() => deleteCaches(storage)).catch(() => {});
      return undefined;
    }
    const open = () => openReplica({request, storage, session});
    const opening = enqueue(() => open().catch(open)).catch(() => null);
    opening.then(replica => setResult({session, replica}));
    return () => {
      enqueue(async () => (await opening)?.close());
    };
  }, [session, request, storage, enqueue, attemptCount]);

  if (!session?.businessId) {
    return children;
  }
  if (result.session !== session) {
    return <StartupScreen />;
  }
  if (!result.replica) {
    return <StartupScreen onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <ReplicaContext value={result.replica}>
      <SyncRunner>{children}</SyncRunner>
    </ReplicaContext>
  );
};

export default ReplicaProvider;
