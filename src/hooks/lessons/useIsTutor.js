import { useIsSignedIn, useUser } from '../useSession';

/** Signed in, with the tutor role. */
export function useIsTutor() {
  const user = useUser();
  return useIsSignedIn() && user.role.includes('tutor');
}
