import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/inter/latin-800.css';
import { createRoot } from 'react-dom/client';
import { colors, tones } from '../src/tokens.js';
import { CardCheckPage } from './CardCheckPage.jsx';
import './page.css';
import './result.css';

const cssColors = {
  ...colors,
  primaryTint: tones.primary.tint,
  warning: tones.warning.color,
  warningTint: tones.warning.tint,
};
for (const [name, color] of Object.entries(cssColors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

createRoot(document.getElementById('root')).render(<CardCheckPage />);
