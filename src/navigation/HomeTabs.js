import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { TabBar } from './TabBar';
import { TAB_ROUTES } from './tabRoutes';

const Tabs = createBottomTabNavigator();

function useHasAppeared(navigation) {
  const isFocused = useIsFocused();
  const [hasAppeared, setHasAppeared] = useState(isFocused);
  if (isFocused && !hasAppeared) setHasAppeared(true);
  // The back swipe of iOS reveals a screen before that screen is focused.
  useEffect(
    () => navigation.addListener('transitionStart', () => setHasAppeared(true)),
    [navigation],
  );
  return hasAppeared;
}

export function HomeTabs({ navigation }) {
  // A link that launches the app opens its screen above the tabs, which must not delay it.
  if (!useHasAppeared(navigation)) return null;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TAB_ROUTES.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
