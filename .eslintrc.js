const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/__tests__/**', '**/e2e/**', '**/server/**'],
  message: 'Release code must not import development, test or server code.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '!@react-navigation/native/*',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-brightness-newarch',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only entry points import native adapters. Call useAdapters().',
};

const TRANSPORT_IMPORTS = {
  group: ['axios', 'socket.io-client'],
  message: 'Only src/api/ imports a transport library.',
};

const SERVICE_IMPORTS = {
  group: ['**/services/*', '**/api/*Client'],
  message: 'Screens and components reach the server through a hook.',
};

const ENVIRONMENT_CHECKS = [
  "Identifier[name='__DEV__']",
  "MemberExpression[property.name='NODE_ENV']",
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
].map(selector => ({
  selector,
  message:
    'The entry point selects adapters; src/ never tests its environment.',
}));

const COLOR_LITERALS = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]',
].map(selector => ({ selector, message: 'Import colours from src/theme/.' }));

// Node and Chromium have these APIs, so neither Jest nor the preview notices their use.
const HERMES_MESSAGE =
  'This API is not guaranteed under Hermes on both platforms.';

const NON_HERMES_STATIC_MEMBERS = Object.entries({
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  URL: ['canParse', 'parse'],
}).flatMap(([object, properties]) =>
  properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
);

const NON_HERMES_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'throwIfAborted',
  'toSorted',
].map(property => ({ property, message: HERMES_MESSAGE }));

const NON_HERMES_GLOBALS = [
  'Buffer',
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'sessionStorage',
  'structuredClone',
].map(name => ({ name, message: HERMES_MESSAGE }));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
  ],
});

const restrictSyntax = (...restrictions) => ({
  'no-restricted-syntax': ['error', ...restrictions],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: [
    '/server/',
    '/android/',
    '/ios/',
    '/build/',
    '/coverage/',
    '/vendor/',
  ],
  rules: {
    'max-lines': ['error', 300],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  // A later override replaces a rule's options, so each lists all that apply.
  overrides: [
    {
      files: ['./App.jsx', 'src/**'],
      rules: {
        'no-console': 'error',
        ...restrictImports(NATIVE_IMPORTS, TRANSPORT_IMPORTS),
        ...restrictSyntax(...ENVIRONMENT_CHECKS, ...COLOR_LITERALS),
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: restrictImports(
        NATIVE_IMPORTS,
        TRANSPORT_IMPORTS,
        SERVICE_IMPORTS,
      ),
    },
    {
      files: ['./index.js', './App.jsx', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', ...NON_HERMES_GLOBALS],
        'no-restricted-properties': [
          'error',
          ...NON_HERMES_STATIC_MEMBERS,
          ...NON_HERMES_METHODS,
        ],
      },
    },
    { files: ['src/api/**'], rules: restrictImports(NATIVE_IMPORTS) },
    { files: ['./index.js', 'src/native/**'], rules: restrictImports() },
    { files: ['src/theme/**'], rules: restrictSyntax(...ENVIRONMENT_CHECKS) },
    {
      files: ['src/**/*.web.{js,jsx}'],
      rules: restrictSyntax({
        selector: 'Program',
        message: 'src/ has no .web.js files. Add an adapter to dev/preview/.',
      }),
    },
    {
      files: ['dev/preview/**', 'dev/fakes/**'],
      env: { browser: true },
    },
    {
      files: ['*.mjs', '*.cjs', '*.config.js', 'scripts/**'],
      env: { node: true },
    },
    {
      files: ['__tests__/**'],
      env: { node: true, 'jest/globals': true },
      rules: {
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
        'react-native/no-inline-styles': 'off',
      },
    },
    {
      files: ['e2e/**'],
      env: { node: true, browser: true },
      rules: {
        // Playwright's `use` is not a React hook, its `expect` takes a message,
        // and a fixture without dependencies must destructure `{}`.
        'react-hooks/rules-of-hooks': 'off',
        'jest/valid-expect': 'off',
        'no-empty-pattern': 'off',
      },
    },
  ],
};
