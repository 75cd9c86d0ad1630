// What users do to their own account. Everything but the language needs a connection.
import {useDispatch} from 'react-redux';
import {
  deleteAccount,
  deleteBusiness,
  requestPasswordReset,
} from '~services/account';
import {authenticate} from '~services/session';
import usePreferences from './usePreferences';
import useSession from './useSession';

const useAccount = () => {
  const dispatch = useDispatch();
  const {session, request} = useSession();
  const {language, setPreferences} = usePreferences();

  return {
    requestPasswordReset: email =>
      dispatch(requestPasswordReset({email, language})),
    resetPassword: fields =>
      dispatch(authenticate('/auth/reset', {...fields, language})),
    changePassword: body =>
      request({method: 'POST', path: '/me/password', body}),
    deleteAccount: password => dispatch(deleteAccount(session, password)),
    deleteBusiness: password => dispatch(deleteBusiness(session, password)),
    changeLanguage(newLanguage) {
      const body = {language: newLanguage};
      setPreferences(body);
      if (session) {
        // Offline this is lost, which is harmless: signing in and asking for a code also send the language.
        request({method: 'PATCH', path: '/me', body}).catch(() => {});
      }
    },
  };
};

export default useAccount;
