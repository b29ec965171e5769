import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// react-native-toast-message ships JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const root = import.meta.dirname;

export default defineConfig(({ mode }) => ({
  root,
  plugins: [createWorkletsPlugin(), react()],
  assetsInclude: ['**/*.tflite'],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Vite reloads the page when it discovers a dependency after start-up.
    include: [
      '@litertjs/core',
      'axios',
      'dayjs',
      'magvar',
      'maplibre-gl',
      'minisearch',
      'saxes',
      'simplify-js',
      'suncalc',
    ],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: resolve(root, '../../build/preview'),
    emptyOutDir: true,
    // The build is only served locally, where readable stack traces matter more.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolve(root, 'index.html'), resolve(root, 'phone.html')],
      moduleTypes: MODULE_TYPES,
    },
  },
}));
