const packageRoots = [
  'lucide-react-native',
  'lucide-react-native/icons',
  'date-fns',
  'date-fns/locale',
].map(name => ({
  name,
  message: 'Metro does not tree-shake: import the one file that you need.',
}));

const standIns = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', 'react-native-web'],
  message: 'The app must work with dev/ and test/ deleted.',
};

const storageAndNetwork = {
  group: [
    '**/offline/**',
    '**/lib/**',
    '**/services',
    'axios',
    '@react-native-async-storage/*',
  ],
  message: 'Screens reach storage and the network through thunks.',
};

const userInterface = {
  group: [
    'react',
    'react-redux',
    '*react-native*',
    '@react-navigation/*',
    '@shopify/*',
    '**/components/**',
    '**/screens/**',
    '**/hooks/**',
  ],
  message: 'This layer also runs in plain Node, for the command-line tools.',
};

const state = {
  group: ['**/store/**'],
  message: 'Rules are pure: pass them what they need.',
};

const refuseImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: packageRoots, patterns }],
});

const notInHermes = 'Hermes does not have this.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['build/', 'vendor/', 'ios/', 'android/', '!.*.js'],
  rules: refuseImports(),
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        ...refuseImports(standIns),
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: notInHermes },
          { name: 'TextDecoder', message: notInHermes },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: notInHermes },
          { property: 'groupBy', message: notInHermes },
          { object: 'Intl', property: 'PluralRules', message: notInHermes },
          { object: 'AbortSignal', property: 'timeout', message: notInHermes },
          {
            property: 'localeCompare',
            message: 'Each call crosses into Java on Android.',
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/{components,screens,navigation,hooks}/**'],
      rules: refuseImports(standIns, storageAndNetwork),
    },
    {
      files: ['src/{store,lib,i18n}/**'],
      rules: refuseImports(standIns, userInterface),
    },
    {
      files: ['src/utils/**'],
      rules: refuseImports(standIns, storageAndNetwork, userInterface, state),
    },
    {
      files: ['test/**', 'e2e/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['e2e/**', 'dev/preview/**'],
      env: { browser: true },
    },
  ],
};
