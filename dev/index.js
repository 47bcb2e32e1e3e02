import { AppRegistry, TurboModuleRegistry } from 'react-native';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeAdapters } from '../src/native/createNativeAdapters';

const DEVELOPMENT_SERVER_PORT = 4000;

// The development server runs on the same host as Metro, which served this bundle.
const getDevelopmentServerUrl = () => {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const { hostname } = new URL(scriptURL);
  if (!hostname) {
    throw new Error(
      `A debug build must load its bundle from Metro, received scriptURL ${scriptURL}`,
    );
  }
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
};

const adapters = createNativeAdapters(getDevelopmentServerUrl());
const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
