import { useEffect } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { buildLinkAction } from './linking';
import { stackRoutes } from './stackRoutes';

/** Opens the link that launched the app, and each later one, on top of the tabs. */
export const useDeepLinks = () => {
  const { adapters, navigationRef, readLaunchLink } = useRuntime();

  useEffect(() => {
    const openLink = url => {
      const action = buildLinkAction(url, stackRoutes);
      if (action) {
        navigationRef.dispatch(action);
      }
    };
    readLaunchLink().then(openLink);
    return adapters.links.subscribe(openLink);
  }, [adapters, navigationRef, readLaunchLink]);
};
