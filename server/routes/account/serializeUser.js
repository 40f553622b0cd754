import { isAdministrator } from '../../services/account/users.js';

/** The account holder's own view: it includes the email address. */
export function serializeUser(context, user) {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName ?? null,
    role: user.isTutor ? ['student', 'tutor'] : ['student'],
    isAdmin: isAdministrator(context, user),
    tz: user.tz,
    appLang: user.appLang,
    createdAt: user.createdAt,
  };
}
