import {createSlice} from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // What the operating system reports.
    isConnected: true,
    // Whether the last pull reached the server.
    isServerReachable: true,
    // Epoch milliseconds of the last complete pull since the app started.
    lastPulledAt: null,
    downloadProgress: 0,
    // Whether the cache is being downloaded again after the server was restored.
    isRecovering: false,
    hasSendFailed: false,
    // Whether the last save of the cache or the drafts failed.
    hasSaveFailed: false,
    // Outbox rows that could not be decoded. They stay on disk until the user discards them.
    unreadableEntryIds: [],
  },
  reducers: {
    syncStateChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {syncStateChanged} = syncSlice.actions;
