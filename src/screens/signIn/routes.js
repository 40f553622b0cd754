import { SignInScreen } from './SignInScreen';

export const SIGN_IN_ROUTES = [
  { name: 'SignIn', getComponent: () => SignInScreen, link: 'sign-in' },
];
