import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code as `.web.js` files and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { rolldownOptions: { moduleTypes } },
}));
