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
    // The default environment, `client`, builds the control panel from index.html.
    client: {},
    // A separate build shares no chunk with the panel, and can target a congregation's older phones.
    follower: {
      consumer: 'client',
      build: {
        target: ['safari14', 'chrome87', 'firefox78'],
        emptyOutDir: false,
        copyPublicDir: false,
        modulePreload: false,
        rollupOptions: { input: 'follower.html' },
      },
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
