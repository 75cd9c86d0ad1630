import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import useReplica from './useReplica';

const LOADING_PROJECTION = {getSnapshot: () => null, subscribe: () => () => {}};

/**
 * The books with unsent changes applied. Their identity changes with their content, so they can be a memo dependency.
 * They are null while they load, when Home is the only screen that is mounted.
 */
const useBooks = () => {
  const projection = useReplica()?.projection ?? LOADING_PROJECTION;
  const navigation = useContext(NavigationContext);

  // A covered screen catches up when it is shown again, so a save does not recompute every mounted screen.
  const subscribe = useCallback(
    onChange => {
      const unsubscribeFromBooks = projection.subscribe(
        () => navigation?.isFocused() !== false && onChange(),
      );
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromBooks();
        unsubscribeFromFocus?.();
      };
    },
    [projection, navigation],
  );

  return useSyncExternalStore(subscribe, projection.getSnapshot);
};

export default useBooks;
