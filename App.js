import { QueryClientProvider } from '@tanstack/react-query';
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

/** `deviceServices` has `serverUrl` and one object per device boundary; see src/services. */
export function createApp(deviceServices) {
  // These outlive the component. Android mounts it again with each new activity, and a recitation
  // that is playing belongs to `services`.
  const services = { ...deviceServices, api: createApiClient(deviceServices) };
  const queryClient = createQueryClient();

  return function App() {
    return (
      <ServicesContext value={services}>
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
  };
}
