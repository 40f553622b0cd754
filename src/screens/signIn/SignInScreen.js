import { useEffect } from 'react';
import { SignInFlow } from '../../components/signIn/SignInFlow';
import { useHasCompletedSignIn } from '../../hooks/useSession';

export function SignInScreen({ navigation }) {
  const hasCompletedSignIn = useHasCompletedSignIn();
  useEffect(() => {
    if (hasCompletedSignIn) navigation.goBack();
  }, [hasCompletedSignIn, navigation]);
  return <SignInFlow />;
}
