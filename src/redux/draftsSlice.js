// Unsaved forms by key, least recently edited first.
import {createSlice} from '@reduxjs/toolkit';

const MAX_DRAFT_COUNT = 30;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {items: []},
  reducers: {
    draftSaved(state, {payload: draft}) {
      state.items = [
        ...state.items.filter(other => other.key !== draft.key),
        draft,
      ].slice(-MAX_DRAFT_COUNT);
    },
    draftRemoved(state, {payload: key}) {
      state.items = state.items.filter(draft => draft.key !== key);
    },
  },
});

export const {draftSaved, draftRemoved} = draftsSlice.actions;
