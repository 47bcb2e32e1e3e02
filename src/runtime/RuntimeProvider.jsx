import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { RuntimeContext } from '../hooks/useRuntime';

export const RuntimeProvider = ({ runtime, children }) => (
  <RuntimeContext.Provider value={runtime}>
    <I18nextProvider i18n={runtime.i18n}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {children}
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  </RuntimeContext.Provider>
);
