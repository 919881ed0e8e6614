import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPreviewConfig, transformLibraryJsx } from '../preview/viteConfig';

export default defineConfig(({ mode }) => ({
  ...createPreviewConfig(mode),
  root: import.meta.dirname,
  // The default directory is shared with the phone preview, whose dependencies differ.
  cacheDir: '../node_modules/.vite-tv',
  plugins: [transformLibraryJsx(), react()],
}));
