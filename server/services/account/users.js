export function isAdministrator({ settings }, user) {
  return settings.adminEmails.includes(user.email);
}

export function updateUser({ database }, user, changes) {
  return database.runTransaction((transaction) => user.update(changes, { transaction }));
}
