import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName, serverUrl } from './app.json';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { parseServerUrl } from './src/native/parseServerUrl';

const adapters = createNativeAdapters(parseServerUrl(serverUrl));
const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
