import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createPreviewAdapters } from './createPreviewAdapters';
import { readPreviewOptions } from './readPreviewOptions';
import './fonts.css';
import './page.css';

const startPreview = async () => {
  const options = readPreviewOptions(window.location.search);
  const [adapters] = await Promise.all([
    createPreviewAdapters(options),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);

  // Browser tests and the console reach the fakes' controls through this.
  window.adapters = adapters;
  createRoot(document.getElementById('root')).render(
    <App adapters={adapters} />,
  );
};

startPreview();
