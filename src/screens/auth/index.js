import DeleteAccountScreen from '~screens/settings/DeleteAccountScreen';
import CreateBusinessScreen from './CreateBusinessScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import JoinBusinessScreen from './JoinBusinessScreen';
import ResetPasswordScreen from './ResetPasswordScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

export const signedOutScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

export const onboardingScreens = {
  CreateBusiness: CreateBusinessScreen,
  JoinBusiness: JoinBusinessScreen,
  DeleteAccount: DeleteAccountScreen,
};
