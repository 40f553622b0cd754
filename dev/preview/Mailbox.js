import { useQuery } from '@tanstack/react-query';
import { SERVER_URL } from './serverUrl';

const POLL_INTERVAL_MS = 1000;
const MAX_EMAIL_COUNT = 20;

async function fetchEmails() {
  const response = await fetch(`${SERVER_URL}/dev/emails`);
  return (await response.json()).emails.slice(0, MAX_EMAIL_COUNT);
}

export function Mailbox() {
  const { data: emails = [] } = useQuery({
    queryKey: ['emails'],
    queryFn: fetchEmails,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>Mailbox</h2>
      {emails.length === 0 && <p className="card">Sign-in codes and other emails appear here.</p>}
      {emails.map(({ id, to, subject, text }) => (
        <details key={id} className="card">
          <summary>
            <b dir="auto">{subject}</b>
            <small>{to}</small>
          </summary>
          <p dir="auto">{text}</p>
        </details>
      ))}
    </section>
  );
}
