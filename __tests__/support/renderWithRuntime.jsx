import { renderAsync, renderHookAsync } from '@testing-library/react-native';

import { createRuntime } from '../../src/runtime/createRuntime';
import { RuntimeProvider } from '../../src/runtime/RuntimeProvider';
import { startRuntime } from '../../src/runtime/startRuntime';
import { createTestDevice } from './createTestDevice';
import { addTeardown } from './teardown';
import { waitForPendingWrites } from './waitForPendingWrites';

/**
 * Starts the runtime without the navigators, and calls `render` with its provider.
 * Takes renderApp's options, except `initialUrl`.
 */
const launchRuntime = async (
  render,
  { serviceOverrides, ...deviceOptions } = {},
) => {
  const device = await createTestDevice(deviceOptions);
  const app = { ...device };
  let stopRuntime;

  const launch = async () => {
    const runtime = createRuntime({
      adapters: device.adapters,
      serviceOverrides,
    });
    stopRuntime = await startRuntime(runtime);
    const wrapper = ({ children }) => (
      <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
    );
    const { result, unmountAsync } = await render({ wrapper });
    Object.assign(app, { runtime, result, unmountAsync });
  };

  app.relaunch = async () => {
    await waitForPendingWrites();
    await app.unmountAsync();
    stopRuntime();
    await launch();
  };

  await launch();
  addTeardown(() => stopRuntime());
  return app;
};

/** Renders one component with the app's adapters, translations, stores and query client. */
export const renderWithRuntime = (element, options) =>
  launchRuntime(renderOptions => renderAsync(element, renderOptions), options);

/** As renderWithRuntime, for a hook. Its latest value is `app.result.current`. */
export const renderHookWithRuntime = (useHook, options) =>
  launchRuntime(
    renderOptions => renderHookAsync(useHook, renderOptions),
    options,
  );
