import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const PHONE_CODE = ['app/index.js', 'app/App.js', 'app/src/**/*.js', 'core/**/*.js'];
const TESTS = ['**/*.test.js', 'app/test/**'];
const notOnHermes = name => `Hermes has no ${name}; Node and Chromium would hide that.`;
const NOT_ON_A_PHONE = {group: ['node:*', '**/server/**']};
const SVG_TEXT = {
  group: ['react-native-svg'],
  importNames: ['Text', 'TSpan', 'TextPath'],
  message: 'Android loads the font again for each SVG text: lay an AppText over the drawing.',
};
const PAST_THE_HORIZON = {
  group: ['@tanstack/react-query', '**/services/api', '**/services/calendar'],
  importNames: ['useQuery', 'useQueries', 'requestJson', 'requestBytes', 'cachedSessions'],
  message: 'Screens get data from src/hooks, which hold back what the fan has not seen.',
};

// Each part of the server imports only from the rows above its own.
const SERVER_LAYERS = [
  ['db/'],
  ['timing/'],
  ['season/'],
  ['live/'],
  ['content/', 'push/'],
  ['recordings/'],
  ['feed/', 'health/'],
  ['features.js'],
  ['http/'],
  ['backend.js'],
  ['demo/'],
  ['cli/'],
];
const FEED_LAYERS = [
  ['formats/'],
  ['sources/'],
  ['processing/', 'client/'],
  ['import/', 'replay/', 'follow/'],
];

const partsNotFor = (layers, part) =>
  layers
    .slice(layers.findIndex(row => row.includes(part)))
    .flatMap(row => row.filter(other => other !== part));

const forbidImports = (place, parts) => {
  const pattern = `^(\\.+/)+(${parts.join('|')})`.replaceAll('/', '\\u002F');
  const selector = `:matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration)[source.value=/${pattern}/]`;
  const message = `${place} must not import ${parts.join(', ')}: imports run one way.`;
  return {
    files: [place.endsWith('/') ? `${place}**/*.js` : place],
    ignores: TESTS,
    rules: {'no-restricted-syntax': ['error', {selector, message}]},
  };
};

const LAYER_RULES = [
  ...SERVER_LAYERS.slice(0, -1)
    .flat()
    .map(part => forbidImports(`server/${part}`, partsNotFor(SERVER_LAYERS, part))),
  ...FEED_LAYERS.flat().map(part =>
    forbidImports(`server/feed/${part}`, [
      ...partsNotFor(FEED_LAYERS, part),
      ...partsNotFor(SERVER_LAYERS, 'feed/'),
    ]),
  ),
];

export default [
  {ignores: ['app/android', 'app/ios', 'app/preview/dist', '.cache']},
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    ignores: ['app/**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {files: ['test/**', 'bench/**', 'scripts/**'], languageOptions: {globals: globals.browser}},
  ...LAYER_RULES,
  ...reactNative.map(config => ({...config, basePath: 'app', ignores: ['**/*.mjs']})),
  {
    files: ['app/**/*.js'],
    languageOptions: {parserOptions: {babelOptions: {cwd: `${import.meta.dirname}/app`}}},
    rules: {
      // These two call an API that ESLint 9 removed, and the app has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      curly: 'off',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
    },
  },
  {files: ['app/**/*.web.js', 'app/preview/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['app/**/*.test.js', 'app/test/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: PHONE_CODE,
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto', 'Iterator', 'Buffer'].map(name => ({
          name,
          message: notOnHermes(name),
        })),
        {name: 'fetch', message: 'It hangs in the background on Android: use services/api.js.'},
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: notOnHermes('toSorted')},
        ...[
          ['Object', 'groupBy'],
          ['Map', 'groupBy'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'ListFormat'],
          ['Intl', 'DisplayNames'],
          ['Intl', 'Segmenter'],
          ['AbortSignal', 'timeout'],
          ['AbortSignal', 'any'],
        ].map(([object, property]) => ({object, property, message: notOnHermes(property)})),
      ],
      'no-restricted-imports': ['error', {patterns: [NOT_ON_A_PHONE, SVG_TEXT]}],
    },
  },
  {
    files: ['app/src/{components,screens}/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {patterns: [NOT_ON_A_PHONE, SVG_TEXT, PAST_THE_HORIZON]}],
    },
  },
];
