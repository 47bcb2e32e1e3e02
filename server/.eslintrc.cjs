const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended'],
  env: { es2022: true, node: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  ignorePatterns: ['/admin/dist/', '/.data/', '/coverage/'],
  rules: {
    curly: 'error',
    eqeqeq: ['error', 'always', { null: 'ignore' }],
    'max-lines': ['error', 300],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'CallExpression[callee.property.name="pluck"] > Literal[value=/[A-Z]/]',
        message:
          'pluck(column) requires column in snake_case; camelCase yields undefined values.',
      },
    ],
    // Express recognises an error handler by its fourth parameter, `next`.
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^(_|next$)', ignoreRestSiblings: true },
    ],
    'no-var': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['src/**', 'migrations/**', 'admin/**'],
      rules: {
        'no-console': 'error',
        ...forbidImports(
          ['**/dev/**', '**/tests/**', '**/bench/**'],
          'Production code must not import development or test code.',
        ),
      },
    },
    {
      files: ['src/index.js', 'src/commands/**'],
      rules: { 'no-console': 'off' },
    },
    {
      files: ['admin/**'],
      excludedFiles: ['admin/vite.config.js'],
      extends: [
        'plugin:react/recommended',
        'plugin:react/jsx-runtime',
        'plugin:react-hooks/recommended',
      ],
      env: { browser: true },
      settings: { react: { version: 'detect' } },
      rules: { 'react/prop-types': 'off' },
    },
    { files: ['*.cjs'], parserOptions: { sourceType: 'script' } },
  ],
};
