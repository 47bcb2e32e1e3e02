import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createSessionStorage } from '../../src/stores/sessionStorage';
import { createPreviewAdapters } from './createPreviewAdapters';
import { readPreviewOptions } from './readPreviewOptions';
import './fonts.css';
import './page.css';

const MAX_PHONE_WIDTH = 480;
const root = createRoot(document.getElementById('root'));

const renderApp = async () => {
  const options = readPreviewOptions(window.location.search);
  const [adapters] = await Promise.all([
    createPreviewAdapters(options),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  if (options.session) {
    await createSessionStorage(adapters).saveSession(options.session);
  }

  // Browser tests and the console reach the fakes' controls through this.
  window.adapters = adapters;
  root.render(<App adapters={adapters} />);
};

// In a frame, modals and `useWindowDimensions` also get the size of a phone.
const renderPhoneFrame = () =>
  root.render(
    <iframe
      className="phone-frame"
      title="Yiriwa"
      src={window.location.href}
    />,
  );

if (window.innerWidth > MAX_PHONE_WIDTH) {
  renderPhoneFrame();
} else {
  renderApp();
}
