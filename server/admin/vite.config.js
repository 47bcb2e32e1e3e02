import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('.'),
  base: '/admin/',
  plugins: [react()],
  build: {
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { input: { admin: resolvePath('index.html') } },
  },
});
