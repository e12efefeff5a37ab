import { defineConfig } from 'vite';

// Libraries keep their browser builds in .web files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = { global: 'globalThis' };

export default defineConfig(({ mode }) => ({
  // Two servers cannot share a cache, and the tests start one of their own.
  cacheDir: `../../node_modules/.vite/${mode}`,
  define,
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, transform: { define } },
  },
  server: { host: '127.0.0.1' },
}));
