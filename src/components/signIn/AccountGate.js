import { useHasCompletedSignIn } from '../../hooks/useSession';
import { SignInFlow } from './SignInFlow';

/** Shows Sign In instead of a screen. The route and its parameters are kept in the meantime. */
export function AccountGate({ children }) {
  return useHasCompletedSignIn() ? children : <SignInFlow />;
}
