import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { PillTabBar, TAB_ROUTES } from './PillTabBar';

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <PillTabBar {...props} />}>
      {TAB_ROUTES.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
