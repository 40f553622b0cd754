import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { CallModeSwitch } from './CallModeSwitch';
import { Mailbox } from './Mailbox';
import { TestLogins } from './TestLogins';

const queryClient = new QueryClient();

export function DesktopPreview() {
  const [restartCount, setRestartCount] = useState(0);
  const restartApp = () => setRestartCount((count) => count + 1);
  return (
    <QueryClientProvider client={queryClient}>
      <main className="desktop">
        <iframe key={restartCount} title="Rehal" src={window.location.href} />
        <aside>
          <TestLogins onSignIn={restartApp} />
          <CallModeSwitch onChange={restartApp} />
          <Mailbox />
        </aside>
      </main>
    </QueryClientProvider>
  );
}
