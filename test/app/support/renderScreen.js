import '../../../src/i18n';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { createApiClient } from '../../../src/api/client';
import { RootLayout } from '../../../src/components/app/RootLayout';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { createFakeServices } from './fakeServices';

const Stack = createNativeStackNavigator();
// Garbage collection timers would keep Jest from exiting.
const QUERY_OPTIONS = { retry: false, gcTime: Infinity };

/** Renders `component` as the only route, inside the app's providers. */
export function renderScreen(component, { params, services: serviceOverrides } = {}) {
  const services = createFakeServices(serviceOverrides);
  const defaultOptions = { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS };
  render(
    <ServicesContext value={{ ...services, api: createApiClient(services) }}>
      <QueryClientProvider client={new QueryClient({ defaultOptions })}>
        <RootLayout>
          <NavigationContainer>
            <BottomSheetModalProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test" component={component} initialParams={params} />
              </Stack.Navigator>
            </BottomSheetModalProvider>
          </NavigationContainer>
        </RootLayout>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return services;
}
