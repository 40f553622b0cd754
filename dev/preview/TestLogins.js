import { useMutation } from '@tanstack/react-query';
import { getSessionStorageItems } from '../browser/storedSession';
import { TEST_LOGINS } from '../testLogins';
import { SERVER_URL } from './serverUrl';

const PREFERENCES_KEY = 'rehal/device/preferences';

function skipOnboarding() {
  const item = JSON.parse(localStorage.getItem(PREFERENCES_KEY)) ?? { version: 1 };
  const state = { ...item.state, hasCompletedOnboarding: true };
  localStorage.setItem(PREFERENCES_KEY, JSON.stringify({ ...item, state }));
}

async function storeTestSession(loginName) {
  const response = await fetch(`${SERVER_URL}/dev/sessions/${loginName}`, { method: 'POST' });
  const items = getSessionStorageItems(await response.json());
  for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  skipOnboarding();
}

export function TestLogins({ onSignIn }) {
  const signIn = useMutation({ mutationFn: storeTestSession, onSuccess: onSignIn });
  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([loginName, { email, displayName, description }]) => (
        <button key={loginName} className="card" onClick={() => signIn.mutate(loginName)}>
          <b>{displayName}</b> · {email}
          <small>{description}</small>
        </button>
      ))}
      {signIn.isError && <p role="alert">{signIn.error.message}</p>}
    </section>
  );
}
