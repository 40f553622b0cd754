/** Records emails. While `isOffline` is true, sending rejects as an unreachable server does. */
export function createFakeMailer() {
  const emails = [];
  const mailer = {
    isOffline: false,
    async sendEmail(email) {
      if (mailer.isOffline) throw Object.assign(new Error('connect refused'), { code: 'ESOCKET' });
      emails.push(email);
    },
    /** Newest first. */
    listEmails: (recipient) => emails.filter(({ to }) => to === recipient).reverse(),
  };
  return mailer;
}
