import {useCallback, useInsertionEffect, useRef} from 'react';

/** Returns a function of constant identity that calls the latest `callback`, so memoized children do not re-render. */
const useStableCallback = callback => {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
};

export default useStableCallback;
