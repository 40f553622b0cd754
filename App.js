import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createApiClient } from './src/api/client';
import { createQueryClient } from './src/api/queryClient';
import { CrashFallback } from './src/components/app/CrashFallback';
import { RootLayout } from './src/components/app/RootLayout';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ServicesContext } from './src/services/ServicesContext';
import { ThemeProvider } from './src/theme';

function AppContent() {
  return useStartup() ? <AppNavigation /> : null;
}

/** `services` has `serverUrl` and one object per device boundary; see src/services. */
export function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  const appServices = useMemo(() => ({ ...services, api: createApiClient(services) }), [services]);

  return (
    <ServicesContext value={appServices}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <RootLayout>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <AppContent />
            </ErrorBoundary>
          </RootLayout>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
