import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountGate } from '../components/signIn/AccountGate';
import { HomeTabs } from './HomeTabs';
import { STACK_ROUTES } from './stackRoutes';

const Stack = createNativeStackNavigator();

function renderAccountGate({ children }) {
  return <AccountGate>{children}</AccountGate>;
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {STACK_ROUTES.map(({ name, component, options, requiresAccount }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={requiresAccount ? renderAccountGate : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
