// The accessibility check must see the tree, so cleanup is registered below, after it.
import '@testing-library/react-native/dont-cleanup-after-each';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { expectAccessibleControls } from './accessibility';
import { installAppState } from './appState';
import { runTeardowns } from './teardown';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// Responses arrive over real sockets, at moments that no act() call can enclose.
// The Testing Library still wraps its own renders and events in act().
global.IS_REACT_ACT_ENVIRONMENT = false;

// TanStack's garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  installAppState();
  // Reduced motion keeps animation timers out of tests.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

afterEach(async () => {
  try {
    expectAccessibleControls();
  } finally {
    await cleanupAsync();
    jest.useRealTimers();
    await runTeardowns();
  }
});
