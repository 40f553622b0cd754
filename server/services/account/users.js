import { updateTutorName } from '../marketplace/tutorProfiles.js';

export function isAdministrator({ settings }, user) {
  return settings.adminEmails.includes(user.email);
}

export function updateUser(context, user, changes) {
  return context.database.runTransaction(async (transaction) => {
    await user.update(changes, { transaction });
    if (user.isTutor && changes.displayName) await updateTutorName(context, user, transaction);
    return user;
  });
}
