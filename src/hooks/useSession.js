import { useTokenStore, useUserStore } from '../store/session';

/** The account whose data is on the phone, also after its token has expired. null for a guest. */
export function useUser() {
  return useUserStore((state) => state.user);
}

export function useIsSignedIn() {
  const hasUser = useUserStore((state) => state.user !== null);
  const hasToken = useTokenStore((state) => state.token !== null);
  return hasUser && hasToken;
}

/** Signed in and, for a new account, past the step that asks for a name. */
export function useHasCompletedSignIn() {
  const hasDisplayName = useUserStore((state) => Boolean(state.user?.displayName));
  return useIsSignedIn() && hasDisplayName;
}
