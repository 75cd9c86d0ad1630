// For other hooks. Screens use useBooks and useChanges.
import {useContext, useSyncExternalStore} from 'react';
import {ReplicaContext} from '~providers/contexts';

const useReplica = () => useContext(ReplicaContext);

/** `selector` must return a primitive or a reference that is stable while the state is. */
export function useReplicaSelector(selector) {
  const {store} = useReplica();
  return useSyncExternalStore(store.subscribe, () =>
    selector(store.getState()),
  );
}

export default useReplica;
