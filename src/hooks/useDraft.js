import {useMemo} from 'react';
import {draftRemoved, draftSaved} from '~redux/draftsSlice';
import useReplica from './useReplica';

const NO_DRAFT = {readDraft: () => undefined, saveDraft() {}, removeDraft() {}};

/** Access to the stored draft named `key`. Without a key, nothing is stored. */
const useDraft = key => {
  const store = useReplica()?.store;

  return useMemo(() => {
    if (!key) {
      return NO_DRAFT;
    }
    const readDraft = () =>
      store.getState().drafts.items.find(draft => draft.key === key);
    return {
      readDraft,
      saveDraft: draft => store.dispatch(draftSaved({...draft, key})),
      removeDraft: () => readDraft() && store.dispatch(draftRemoved(key)),
    };
  }, [store, key]);
};

export default useDraft;
