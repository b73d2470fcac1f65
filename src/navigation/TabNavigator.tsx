import { Tabs } from 'expo-router/js-tabs';

import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { TabBar, TABS } from './TabBar';

export function TabNavigator() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={RecoveryScreen}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
