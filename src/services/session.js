// Thunks that start and end the session. The keychain holds it, so the app starts without a connection.
import isEqual from 'fast-deep-equal';
import {sessionChanged, sessionExpired} from '~redux/sessionSlice';

export const restoreSession =
  () =>
  async (dispatch, getState, {device}) => {
    // An unreadable keychain means signing in again; the outbox is kept either way.
    const secret = await device.keychain.readSecret().catch(() => null);
    dispatch(sessionChanged(JSON.parse(secret)));
  };

const saveSession =
  session =>
  async (dispatch, getState, {device}) => {
    await device.keychain.writeSecret(JSON.stringify(session));
    // A new session object reopens the replica, which resets the navigation.
    if (!isEqual(session, getState().session.current)) {
      dispatch(sessionChanged(session));
    }
  };

/** Starts or refreshes the session of `token` with the user's current membership. */
export const startSession =
  token =>
  async (dispatch, getState, {api}) => {
    const {data} = await api.request({path: '/me', token});
    await dispatch(
      saveSession({
        token,
        user: data.user,
        businessId: data.business?.id ?? null,
        role: data.role,
      }),
    );
  };

/** Posts to a public route that answers {token}, such as /auth/sign-in. */
export const authenticate =
  (path, body) =>
  async (dispatch, getState, {api}) => {
    const {data} = await api.request({method: 'POST', path, body});
    await dispatch(startSession(data.token));
  };

/** Sends a request with `token`. A 401 ends the session, unless another has replaced it meanwhile. */
export const sendAuthenticatedRequest =
  (token, options) =>
  async (dispatch, getState, {api, device}) => {
    try {
      return await api.request({...options, token});
    } catch (error) {
      if (error.status === 401 && getState().session.current?.token === token) {
        dispatch(sessionExpired());
        await device.keychain.deleteSecret();
      }
      throw error;
    }
  };

export const signOut =
  () =>
  async (dispatch, getState, {api, device}) => {
    const {token} = getState().session.current;
    await device.keychain.deleteSecret();
    dispatch(sessionChanged(null));
    // Signing out works offline too; the discarded token then expires on the server.
    await api
      .request({method: 'POST', path: '/auth/sign-out', body: {}, token})
      .catch(() => {});
  };
