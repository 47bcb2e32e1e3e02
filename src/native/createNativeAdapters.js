import LinearGradient from 'react-native-linear-gradient';

import { clipboard } from './clipboard';
import { deviceLocale } from './deviceLocale';
import { createDisplay } from './display';
import { documentViewer } from './documentViewer';
import { files } from './files';
import { generateId } from './generateId';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { sharing } from './sharing';
import { splash } from './splash';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

/** Builds the `adapters` prop of `App`. An entry point calls it once. */
export const createNativeAdapters = serverUrl => ({
  serverUrl,
  storage,
  tokenStore,
  network: createNetwork(serverUrl),
  deviceLocale,
  files,
  documentViewer,
  sharing,
  imagePicker,
  permissions: createPermissions(storage),
  display: createDisplay(),
  localNotifications: createLocalNotifications(),
  links,
  clipboard,
  splash,
  generateId,
  LinearGradient,
});
