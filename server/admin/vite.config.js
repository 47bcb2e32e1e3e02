import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPrecachePlugin } from './card-check/precachePlugin.js';

const BASE = '/admin/';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('.'),
  base: BASE,
  plugins: [react(), createPrecachePlugin(BASE)],
  build: {
    // Volunteers check cards on phones whose browser is years old.
    target: ['chrome90', 'firefox90', 'safari15'],
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      input: {
        admin: resolvePath('index.html'),
        'card-check': resolvePath('card-check/index.html'),
      },
    },
  },
});
