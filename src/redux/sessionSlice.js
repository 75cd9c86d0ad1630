// The signed-in user. It is stored in the keychain, never through redux-persist.
import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `current` is {token, user, businessId, role}, or null when signed out.
  initialState: {isRestored: false, current: null, hasExpired: false},
  reducers: {
    sessionChanged: (state, {payload}) => ({
      isRestored: true,
      current: payload,
      hasExpired: false,
    }),
    sessionExpired: () => ({isRestored: true, current: null, hasExpired: true}),
  },
});

export const {sessionChanged, sessionExpired} = sessionSlice.actions;
