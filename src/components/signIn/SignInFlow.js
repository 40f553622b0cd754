import { useState } from 'react';
import { useIsSignedIn, useUser } from '../../hooks/useSession';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

export function SignInFlow() {
  const user = useUser();
  const isSignedIn = useIsSignedIn();
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isSignedIn && !user.displayName) return <NameStep />;
  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep initialEmail={email} hasSessionExpired={user !== null} onCodeSent={handleCodeSent} />
  );
}
