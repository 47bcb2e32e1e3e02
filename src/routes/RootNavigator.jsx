import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { navigationTheme } from '../theme';
import { BackgroundTasks } from './BackgroundTasks';
import { RealtimeProvider } from './RealtimeProvider';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export const RootNavigator = () => {
  const { navigationRef } = useRuntime();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <RealtimeProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {stackRoutes.map(({ path, ...screenProps }) => (
            <Stack.Screen key={screenProps.name} {...screenProps} />
          ))}
        </Stack.Navigator>
        {isReady && <BackgroundTasks />}
      </RealtimeProvider>
    </NavigationContainer>
  );
};
