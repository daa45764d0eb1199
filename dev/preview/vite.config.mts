import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const {
  PORT = '8080',
  DEV_CONSOLE_PORT = '8090',
  PREVIEW_PORT = '5173',
} = process.env;

// Libraries ship their browser implementations as .web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/${PREVIEW_PORT}`,
  plugins: [react()],
  clearScreen: false,
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    API_URL: JSON.stringify(`http://localhost:${PORT}`),
    DEV_CONSOLE_URL: JSON.stringify(`http://localhost:${DEV_CONSOLE_PORT}`),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { port: Number(PREVIEW_PORT), strictPort: true },
  preview: { port: Number(PREVIEW_PORT) },
  build: {
    outDir: `../../out/preview/${PREVIEW_PORT}`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
