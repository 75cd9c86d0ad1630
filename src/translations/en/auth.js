export default {
  tagline: 'Trips, accounts and cash in one place',
  signIn: 'Sign in',
  signUp: 'Sign up',
  signOut: 'Sign out',
  email: 'E-mail',
  password: 'Password',
  newUserPrompt: 'New to Yolkasa?',
  existingUserPrompt: 'Already have an account?',
  createAccount: 'Create an account',
  businessTitle: 'Set up your business',
  businessName: 'Business name',
  createBusiness: 'Create business',
};
