import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { injectThemeVariables, loadAsClassicScript, rewritePageUrls } from './vite/plugins';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';
/** Matches every URL except Vite's own modules, the pages and the files in public/. */
const SERVER_URL_PATTERN = '^/(?!@|src/|node_modules/|[\\w-]+\\.(?:html|svg|png)(?:\\?|$)|\\?|$)';

export default defineConfig({
  appType: 'mpa',
  plugins: [
    react(),
    injectThemeVariables(),
    rewritePageUrls(),
    loadAsClassicScript('/display.html'),
  ],
  server: { proxy: { [SERVER_URL_PATTERN]: { target: serverUrl, ws: true } } },
  // An inlined font subset would be downloaded by every visitor, whatever their script.
  build: { assetsInlineLimit: 0, reportCompressedSize: false, chunkSizeWarningLimit: 1500 },
  // Makes `vite build` build each environment in turn.
  builder: {},
  environments: {
    client: {
      build: { rollupOptions: { input: ['index.html', 'follower.html'] } },
    },
    // Smart TVs from 2018 run Chromium 53, which has no ES modules.
    display: {
      consumer: 'client',
      build: {
        target: 'chrome53',
        emptyOutDir: false,
        copyPublicDir: false,
        cssCodeSplit: false,
        modulePreload: false,
        rollupOptions: { input: 'display.html', output: { format: 'iife' } },
      },
    },
  },
});
