import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the phone's.
  initialState: {language: null, theme: 'system'},
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
