import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const SMTP_HOST = '127.0.0.1';

/** Starts an SMTP server on a free loopback port that keeps every email in memory. */
export async function startMailbox() {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        emails.push({ id: emails.length, to: session.envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, SMTP_HOST);
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://${SMTP_HOST}:${listener.address().port}`,
    /** Newest first. Without `recipient`, lists every email. */
    listEmails: (recipient) => emails.filter(({ to }) => !recipient || to === recipient).reverse(),
    stopMailbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
