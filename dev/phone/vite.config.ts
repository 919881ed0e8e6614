import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';
import { createPreviewConfig, transformLibraryJsx } from '../preview/viteConfig';

const workletsBabelConfig = {
  babelrc: false,
  configFile: false,
  plugins: ['react-native-worklets/plugin'],
};

export default defineConfig(({ mode }) => ({
  ...createPreviewConfig(mode),
  root: import.meta.dirname,
  plugins: [
    transformLibraryJsx(),
    react({ include: /\/mobile\/src\/.*\.tsx$/, babel: workletsBabelConfig }),
    babel({ include: /react-native-sortables\/.*\.js$/, babelConfig: workletsBabelConfig }),
  ],
}));
