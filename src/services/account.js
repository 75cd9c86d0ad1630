// Thunks for the account operations that do more than send one authenticated request.
import {sessionChanged} from '~redux/sessionSlice';
import {authenticate, sendAuthenticatedRequest} from './session';

// Years of books take longer to delete than the default timeout allows.
const DELETION_TIMEOUT_MS = 120_000;

export const requestPasswordReset =
  body =>
  (dispatch, getState, {api}) =>
    api.request({method: 'POST', path: '/auth/reset-request', body});

/** Removes what signing out keeps, the outbox and the drafts, whose keys contain the user's and the business's id. */
async function removeStoredRows(storage, id) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.includes(id)));
}

const deleteAndSignOut =
  ({path, id, password}) =>
  async (dispatch, getState, {device}) => {
    const {token} = getState().session.current;
    await dispatch(
      sendAuthenticatedRequest(token, {
        method: 'DELETE',
        path,
        body: {password},
        timeout: DELETION_TIMEOUT_MS,
      }),
    );
    await device.keychain.deleteSecret();
    dispatch(sessionChanged(null));
    await removeStoredRows(device.storage, id);
  };

export const deleteAccount = ({user}, password) =>
  deleteAndSignOut({path: '/me', id: user.uid, password});

/** The server revokes every member's token, so the owner is signed in again, now without a business. */
export const deleteBusiness =
  ({user, businessId}, password) =>
  async dispatch => {
    await dispatch(
      deleteAndSignOut({path: '/business', id: businessId, password}),
    );
    // The business is deleted either way; a failure leaves the sign-in screen open.
    await dispatch(
      authenticate('/auth/sign-in', {email: user.email, password}),
    ).catch(() => {});
  };
