// For other hooks. Screens use useBooks and useChanges.
import {useContext, useSyncExternalStore} from 'react';
import {ReplicaContext} from '~providers/contexts';

const useReplica = () => useContext(ReplicaContext);

const subscribeToNothing = () => () => {};

/** `selector` must return a primitive or a reference that is stable while the state is. Returns null while the books load. */
export function useReplicaSelector(selector) {
  const store = useReplica()?.store;
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? selector(store.getState()) : null,
  );
}

export default useReplica;
