import {useCallback} from 'react';
import useDraft from './useDraft';
import {useReplicaSelector} from './useReplica';

/**
 * State that is stored as the draft `key`. Returns [value, updateValue], where `updateValue` takes a
 * function of the current value and still works after unmounting. `initialValue` must be a constant.
 */
const useDraftValue = (key, initialValue) => {
  const {readDraft, saveDraft} = useDraft(key);
  const readValue = useCallback(
    () => readDraft()?.value ?? initialValue,
    [readDraft, initialValue],
  );
  const updateValue = useCallback(
    update => saveDraft({value: update(readValue())}),
    [saveDraft, readValue],
  );
  return [useReplicaSelector(readValue), updateValue];
};

export default useDraftValue;
