import { fileURLToPath } from 'node:url';

import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig } from 'vite';

// Vite's own loader neither resolves "@/" nor accepts the project's CommonJS-typed files without a warning.
const { createPrintPlugin }: typeof import('./printing/printPlugin') = requireTypeScript(
  './printing/printPlugin.ts',
  import.meta.url,
);

/** React Native libraries publish their browser implementations as `.web` files. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [createPrintPlugin()],
  define: { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' },
  resolve: {
    alias: { '@': fileURLToPath(new URL('../src', import.meta.url)), 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Both are imported by subpath. Each new subpath would restart pre-bundling and reload the page.
    exclude: ['date-fns', 'lucide-react-native'],
    include: ['react-native-svg'],
    rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
  },
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    // Stored data belongs to the origin, so another port would look like data loss.
    strictPort: true,
    cors: false,
    hmr: process.env.HOT_RELOAD !== 'off',
  },
});
