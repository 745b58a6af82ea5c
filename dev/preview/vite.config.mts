// Serves the app in a browser. The only alias is the renderer; fakes are passed in by main.tsx.

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PLAIN_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** Libraries publish their browser code under `.web.*` names. */
const EXTENSIONS = [...PLAIN_EXTENSIONS.map(extension => `.web${extension}`), ...PLAIN_EXTENSIONS];
const DEFINITIONS = { __DEV__: 'true', global: 'globalThis' };

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|tsx?)$/, exclude: /\.vite\// },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map), moduleType: 'tsx' };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  server: { host: '127.0.0.1' },
  plugins: [worklets, react()],
  define: DEFINITIONS,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [worklets],
      resolve: { extensions: EXTENSIONS },
      transform: { define: DEFINITIONS },
    },
  },
});
