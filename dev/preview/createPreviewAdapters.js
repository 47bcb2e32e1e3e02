import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakePermissions } from '../fakes/createFakePermissions';
import { browserDeviceLocale } from './adapters/browserDeviceLocale';
import { browserImagePicker } from './adapters/browserImagePicker';
import { browserNetwork } from './adapters/browserNetwork';
import { browserStorage } from './adapters/browserStorage';
import { browserTokenStore } from './adapters/browserTokenStore';
import { createBrowserDocumentViewer } from './adapters/createBrowserDocumentViewer';
import { createBrowserFiles } from './adapters/createBrowserFiles';
import { createBrowserLinks } from './adapters/createBrowserLinks';
import { createBrowserSharing } from './adapters/createBrowserSharing';
import { CssLinearGradient } from './CssLinearGradient';

/** Browser implementations, and fakes for what a browser lacks. */
export const createPreviewAdapters = async ({
  serverUrl,
  initialUrl,
  permissions,
  hasPdfViewer,
}) => {
  const files = await createBrowserFiles();

  return createFakeAdapters({
    serverUrl,
    storage: browserStorage,
    tokenStore: browserTokenStore,
    network: browserNetwork,
    deviceLocale: browserDeviceLocale,
    files,
    documentViewer: createBrowserDocumentViewer({ files, hasPdfViewer }),
    sharing: createBrowserSharing({ files }),
    imagePicker: browserImagePicker,
    permissions: createFakePermissions(permissions),
    links: createBrowserLinks({ initialUrl }),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    LinearGradient: CssLinearGradient,
  });
};
