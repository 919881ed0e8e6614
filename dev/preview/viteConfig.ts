import { transformWithEsbuild, type Plugin, type UserConfig } from 'vite';

// Libraries ship their browser code in `.web.js` files. The apps have none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Returns the Vite settings that run a React Native app in a browser through react-native-web. */
export function createPreviewConfig(mode: string): UserConfig {
  return {
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      esbuildOptions: { resolveExtensions: extensions, loader: { '.js': 'jsx' }, jsx: 'automatic' },
    },
    // A preview is never shipped, so its build skips the size optimisations.
    build: {
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      commonjsOptions: { transformMixedEsModules: true },
    },
  };
}

/** Compiles the libraries that publish JSX in `.js` files, which only Metro accepts. */
export function transformLibraryJsx(): Plugin {
  return {
    name: 'transform-library-jsx',
    apply: 'build',
    enforce: 'pre',
    transform: {
      filter: { id: /node_modules\/react-native-(animatable|modal|qrcode-svg)\/.*\.js$/ },
      handler: (code, id) => transformWithEsbuild(code, id, { loader: 'jsx', jsx: 'automatic' }),
    },
  };
}
