import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, normalizePath} from 'vite';

const HERE = import.meta.dirname;
const APP = normalizePath(join(HERE, '..'));
const extensions = ['.web.js', '.js', '.mjs', '.ts', '.tsx', '.json'];

/** Our own files hold JSX and worklets. Without the second plugin, nothing moves and nothing warns. */
const appBabel = {
  name: 'app-babel',
  enforce: 'pre',
  transform: (code, filename) => {
    const isOurs = filename.startsWith(APP) && !filename.includes('node_modules');
    const isWorklet = !filename.includes('node_modules') && code.includes("'worklet'");
    if (!filename.endsWith('.js') || !(isOurs || isWorklet)) return null;
    return transformAsync(code, {
      filename,
      cwd: APP,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        'react-native-worklets/plugin',
      ],
    }).then(result => ({code: result.code, map: result.map}));
  },
};

export default defineConfig(({command, mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode === 'development')};
  return {
    root: HERE,
    base: command === 'build' ? './' : '/preview/',
    plugins: [appBabel],
    define,
    resolve: {
      extensions,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: 'react-native-linear-gradient', replacement: join(HERE, 'LinearGradient.js')},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {resolve: {extensions}, transform: {define}, moduleTypes: {'.js': 'jsx'}},
    },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: {checks: {moduleLevelDirective: false, pluginTimings: false}},
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '^/(?!preview/)': {target: process.env.F1C_SERVER ?? 'http://127.0.0.1:4600', ws: true},
      },
    },
  };
});
