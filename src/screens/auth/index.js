import CreateBusinessScreen from './CreateBusinessScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

export const signedOutScreens = {SignIn: SignInScreen, SignUp: SignUpScreen};

export const onboardingScreens = {CreateBusiness: CreateBusinessScreen};
