import { createFakeClipboard } from './createFakeClipboard';
import { createFakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeDisplay } from './createFakeDisplay';
import { createFakeDocumentViewer } from './createFakeDocumentViewer';
import { createFakeFiles } from './createFakeFiles';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePermissions } from './createFakePermissions';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSplash } from './createFakeSplash';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTokenStore } from './createFakeTokenStore';
import { FakeLinearGradient } from './FakeLinearGradient';

/**
 * The adapters of a freshly installed app. `overrides` replaces whole adapters
 * and supplies `serverUrl`, which has no default so that a test cannot reach
 * the development server by accident.
 */
export const createFakeAdapters = (overrides = {}) => ({
  storage: createFakeStorage(),
  tokenStore: createFakeTokenStore(),
  network: createFakeNetwork(),
  deviceLocale: createFakeDeviceLocale(),
  files: createFakeFiles(),
  documentViewer: createFakeDocumentViewer(),
  sharing: createFakeSharing(),
  imagePicker: createFakeImagePicker(),
  permissions: createFakePermissions(),
  display: createFakeDisplay(),
  localNotifications: createFakeLocalNotifications(),
  links: createFakeLinks(),
  clipboard: createFakeClipboard(),
  splash: createFakeSplash(),
  generateId: () => crypto.randomUUID(),
  LinearGradient: FakeLinearGradient,
  ...overrides,
});
