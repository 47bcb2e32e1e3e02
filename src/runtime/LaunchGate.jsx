import { useEffect, useState } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { startRuntime } from './startRuntime';

/** Keeps the splash screen up until the stored state is restored, then renders `children`. */
export const LaunchGate = ({ children }) => {
  const runtime = useRuntime();
  const [launch, setLaunch] = useState({ isStarted: false, error: null });

  useEffect(() => {
    const startup = startRuntime(runtime)
      .then(stopRuntime => {
        setLaunch({ isStarted: true });
        return stopRuntime;
      })
      .catch(error => setLaunch({ error }));
    startup.then(() => runtime.adapters.splash.hide());

    return () => {
      startup.then(stopRuntime => stopRuntime?.());
    };
  }, [runtime]);

  if (launch.error) {
    // The enclosing ErrorBoundary offers a retry, which remounts this component.
    throw launch.error;
  }
  return launch.isStarted ? children : null;
};
