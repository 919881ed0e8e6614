import react from '@vitejs/plugin-react';
import { defineConfig, type UserConfig } from 'vite';
import { injectThemeVariables, loadAsClassicScript, rewritePageUrls } from './vite/plugins';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';
/** Matches every URL except Vite's own modules, the pages, package.json and the files in public/. */
const SERVER_URL_PATTERN =
  '^/(?!@|src/|node_modules/|[\\w-]+\\.(?:html|json|svg|png)(?:\\?|$)|\\?|$)';
const POLYFILLS_FILE_NAME = 'polyfills.js';

const additionalBuild = { emptyOutDir: false, copyPublicDir: false, modulePreload: false };
// Smart TVs from 2018 run Chromium 53, which has no ES modules.
const legacyBuild = { ...additionalBuild, target: 'chrome53', cssCodeSplit: false };

const buildEnvironments: UserConfig['environments'] = {
  // The default environment, `client`, builds the control panel from index.html.
  client: {
    build: {
      rollupOptions: {
        // These rarely change, so a browser keeps their chunk cached across releases.
        output: { manualChunks: { react: ['react', 'react-dom/client', 'react-router'] } },
      },
    },
  },
  // A separate build shares no chunk with the panel, and can target a congregation's older phones.
  follower: {
    consumer: 'client',
    build: {
      ...additionalBuild,
      target: ['safari14', 'chrome87', 'firefox78'],
      rollupOptions: { input: 'follower.html' },
    },
  },
  display: {
    consumer: 'client',
    build: {
      ...legacyBuild,
      rollupOptions: { input: 'display.html', output: { format: 'iife' } },
    },
  },
  // A separate script, because esbuild's helpers read built-ins before any bundled module runs.
  polyfills: {
    consumer: 'client',
    build: {
      ...legacyBuild,
      rollupOptions: {
        input: 'src/display/polyfills.ts',
        output: { format: 'iife', entryFileNames: POLYFILLS_FILE_NAME },
      },
    },
  },
};

export default defineConfig(({ command }) => ({
  appType: 'mpa',
  plugins: [
    react(),
    injectThemeVariables(),
    rewritePageUrls(),
    loadAsClassicScript('/display.html', `/${POLYFILLS_FILE_NAME}`),
  ],
  server: { proxy: { [SERVER_URL_PATTERN]: { target: serverUrl, ws: true } } },
  // An inlined font subset would be downloaded by every visitor, whatever their script.
  build: { assetsInlineLimit: 0, reportCompressedSize: false, chunkSizeWarningLimit: 1500 },
  // Makes `vite build` build each environment in turn.
  builder: {},
  environments: command === 'build' ? buildEnvironments : undefined,
}));
