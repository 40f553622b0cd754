import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountGate } from '../components/signIn/AccountGate';
import { ONBOARDING_ROUTES } from '../screens/onboarding/routes';
import { usePreferencesStore } from '../store/preferences';
import { useDeferredLink } from './deferredLink';
import { HomeTabs } from './HomeTabs';
import { STACK_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator();
const APP_ROUTES = [{ name: 'Home', getComponent: () => HomeTabs }, ...STACK_ROUTES];

function renderAccountGate({ children }) {
  return <AccountGate>{children}</AccountGate>;
}

export function RootStack() {
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  useDeferredLink(hasCompletedOnboarding);
  const routes = hasCompletedOnboarding ? APP_ROUTES : ONBOARDING_ROUTES;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, getComponent, options, requiresAccount }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={options}
          layout={requiresAccount ? renderAccountGate : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
