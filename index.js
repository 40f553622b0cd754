import './src/i18n';
import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from './App';
import { registerPeriodicTask } from './src/services/backgroundTasks';
import { NATIVE_SERVICES } from './src/services/nativeServices';
import { parseServerUrl } from './src/services/serverUrl';
import { rescheduleStoredReminders } from './src/utils/reminders/rescheduleReminders';

const services = {
  ...NATIVE_SERVICES,
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
};
const App = createApp(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App />
    </SafeAreaProvider>
  );
}

registerPeriodicTask('reschedule-reminders', () => rescheduleStoredReminders(services));
registerRootComponent(Root);
