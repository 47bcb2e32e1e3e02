import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/Toast';
import { RootNavigator } from './src/routes/RootNavigator';
import { createRuntime } from './src/runtime/createRuntime';
import { LaunchGate } from './src/runtime/LaunchGate';
import { RuntimeProvider } from './src/runtime/RuntimeProvider';

export const App = ({ adapters, serviceOverrides }) => {
  const [runtime] = useState(() =>
    createRuntime({ adapters, serviceOverrides }),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <RuntimeProvider runtime={runtime}>
        <ErrorBoundary>
          <LaunchGate>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </LaunchGate>
        </ErrorBoundary>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
