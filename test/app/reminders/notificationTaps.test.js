import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { useNotificationTaps } from '../../../src/hooks/reminders/useNotificationTaps';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { createFakeNotifications } from '../../fakes/fakeNotifications';

const Stack = createNativeStackNavigator();

function TapHandler() {
  useNotificationTaps();
  return null;
}

// As in the app, the handler mounts before the navigator.
function getRouteAfterTap(launchTap, initialRouteName) {
  const navigationRef = createNavigationContainerRef();
  render(
    <ServicesContext value={{ notifications: createFakeNotifications({ launchTap }) }}>
      <NavigationContainer ref={navigationRef}>
        <TapHandler />
        <Stack.Navigator initialRouteName={initialRouteName}>
          {['Home', 'LessonDetail', 'Thread', 'Call'].map((name) => (
            <Stack.Screen key={name} name={name} component={View} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  return navigationRef.getCurrentRoute();
}

test.each([
  ['LessonDetail', { lessonId: 'first' }],
  ['Thread', { threadId: 'first' }],
])('a tap that launched the app opens %s', (name, params) => {
  expect(getRouteAfterTap(params, 'Home')).toMatchObject({ name, params });
});

test('a prayer reminder that launched the app opens the Prayer tab', () => {
  expect(getRouteAfterTap({ prayerKey: 'fajr' }, 'Home').params).toEqual({ screen: 'Prayer' });
});

test('a tap does not leave a call', () => {
  expect(getRouteAfterTap({ prayerKey: 'fajr' }, 'Call').name).toBe('Call');
});
