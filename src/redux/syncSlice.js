import {createSlice} from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // What the operating system reports.
    isConnected: true,
    // Whether the last pull reached the server.
    isServerReachable: true,
    downloadProgress: 0,
  },
  reducers: {
    syncStateChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {syncStateChanged} = syncSlice.actions;
