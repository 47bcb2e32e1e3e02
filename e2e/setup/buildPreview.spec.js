import { test as setup } from '@playwright/test';

import { buildPreview } from '../support/startPreviewServer';

setup('build the preview', () => buildPreview());
