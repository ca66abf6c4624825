const PURE = ['theory', 'drawing', 'widgets', 'model', 'reducers'];
const LAYERS = [...PURE, 'services', 'contexts', 'controls', 'components'];
const PLATFORMS = ['phone', 'web', 'functions'];

// A layer imports only from those before it, and nothing shipped imports dev/.
const zones = [
  ...LAYERS.map((target, index) => ({
    target,
    from: [...LAYERS.slice(index + 1), ...PLATFORMS, 'dev'],
  })),
  ...PLATFORMS.map(target => ({
    target,
    from: [...PLATFORMS.filter(other => other !== target), 'dev'],
  })),
  { target: 'functions', from: LAYERS.slice(PURE.length) },
  { target: [...PURE, 'functions'], from: ['Elements.tsx', 'App.tsx'] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
    'no-console': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: PURE.map(folder => `${folder}/**`),
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-native*', 'firebase*', 'uuid'] },
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now' },
          { object: 'Math', property: 'random' },
        ],
      },
    },
    {
      files: ['dev/**', 'scripts/**', 'bench/**'],
      rules: { 'no-console': 'off' },
    },
    {
      files: ['*.test.*', '__tests__/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
