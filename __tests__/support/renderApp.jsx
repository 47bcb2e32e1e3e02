import {
  act,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { App } from '../../App';
import { RuntimeProvider } from '../../src/runtime/RuntimeProvider';
import { expectAccessibleControls } from './accessibility';
import { createTestDevice } from './createTestDevice';
import { waitForPendingWrites } from './waitForPendingWrites';

/**
 * Launches the whole app on a fake device, and resolves once its first screen shows.
 *
 * @param {object} [options]
 * @param {{ url: string }} [options.server] The real server or a stub; an empty stub by default.
 * @param {object} [options.adapters] Replaces single fake adapters.
 * @param {object} [options.serviceOverrides]
 * @param {'en' | 'fr'} [options.language] The phone's language.
 * @param {{ token: string, user: object }} [options.session] Starts signed in.
 * @param {string} [options.initialUrl] The deep link that launches the app.
 * @param {boolean} [options.isOffline] Starts in airplane mode.
 */
export const renderApp = async ({
  serviceOverrides,
  initialUrl,
  ...deviceOptions
} = {}) => {
  const device = await createTestDevice(deviceOptions);
  const { adapters } = device;

  const launchApp = async (launchUrl = null) => {
    adapters.links.getInitialUrl = async () => launchUrl;
    await renderAsync(
      <App adapters={adapters} serviceOverrides={serviceOverrides} />,
    );
    app.runtime = screen.UNSAFE_getByType(RuntimeProvider).props.runtime;
    await waitFor(() => expect(app.runtime.navigationRef.isReady()).toBe(true));
    // Lets the launch link and the first effects of the screens apply.
    await act(async () => {});
  };

  const app = {
    ...device,
    runtime: null,

    getCurrentRoute: () => app.runtime.navigationRef.getCurrentRoute(),

    /** Opens a stack route, or a tab with navigate('Tabs', { screen: 'Donate' }). */
    navigate: (routeName, params) => {
      expectAccessibleControls();
      return act(async () =>
        app.runtime.navigationRef.navigate(routeName, params, { pop: true }),
      );
    },

    /** Ends the process, runs `whileClosed`, and starts the app over the same storage and keychain. */
    relaunch: async ({ initialUrl: launchUrl, whileClosed } = {}) => {
      expectAccessibleControls();
      await waitForPendingWrites();
      await screen.unmountAsync();
      await whileClosed?.();
      await launchApp(launchUrl);
    },
  };

  await launchApp(initialUrl);
  return app;
};
