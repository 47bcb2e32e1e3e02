import { AppState } from 'react-native';

/** Calls `listener` at each return to the foreground, until the returned function is called. */
export const subscribeToForeground = listener => {
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
