import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const EXTENSIONS = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

/** react-native-calendars publishes JSX in .js files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Does for the app's own files what babel.config.js does under Metro. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|gesture-handler)|worklet/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [createWorkletsPlugin()],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // One bundle, as on a phone.
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      // Libraries mark files 'use client', which means nothing without a server.
      checks: {moduleLevelDirective: false},
    },
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
}));
