import { SignInScreen } from './SignInScreen';

export const SIGN_IN_ROUTES = [{ name: 'SignIn', component: SignInScreen, link: 'sign-in' }];
