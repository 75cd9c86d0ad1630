import {hasPermission} from '@yolkasa/books/roles';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  authenticate,
  sendAuthenticatedRequest,
  signOut,
  startSession,
} from '~services/session';

const useSession = () => {
  const dispatch = useDispatch();
  const {current: session, hasExpired} = useSelector(state => state.session);

  return useMemo(() => {
    const request = options =>
      dispatch(sendAuthenticatedRequest(session.token, options));
    const refreshSession = () => dispatch(startSession(session.token));

    async function startMembership(path, body) {
      try {
        await request({method: 'POST', path, body});
      } catch (error) {
        // An earlier attempt succeeded but its response was lost.
        if (error.code !== 'alreadyMember') {
          throw error;
        }
      }
      await refreshSession();
    }

    return {
      session,
      hasExpired,
      /** For other hooks: an authenticated API call that skips the outbox. */
      request,
      refreshSession,
      hasPermission: permission => hasPermission(session.role, permission),
      signIn: credentials =>
        dispatch(authenticate('/auth/sign-in', credentials)),
      signUp: credentials =>
        dispatch(authenticate('/auth/sign-up', credentials)),
      signOut: () => dispatch(signOut()),
      createBusiness: fields => startMembership('/business', fields),
      joinBusiness: fields => startMembership('/invites/accept', fields),
    };
  }, [dispatch, session, hasExpired]);
};

export default useSession;
