import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PLAIN = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [...PLAIN.map(ending => `.web${ending}`), ...PLAIN];

/** Without this, Reanimated cannot see what an animated style depends on, and nothing moves. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\.tsx?$|node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler|worklets))\/.*\.js$/,
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

// The root is web/ for a release and dev/web/ for development and tests.
export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    plugins: [worklets, react()],
    publicDir: `${import.meta.dirname}/web/public`,
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        transform: { define },
        moduleTypes,
      },
    },
    build: {
      assetsInlineLimit: 0,
      emptyOutDir: true,
      rolldownOptions: { moduleTypes },
    },
  };
});
