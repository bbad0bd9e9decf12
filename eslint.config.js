const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import development code.',
};
const DEVICE_IMPORTS = {
  group: [
    'expo-*',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-community/*',
    'react-native-maps',
    'react-native-compressor',
    '**/platform/*',
  ],
  message: 'Device libraries belong in src/platform; use usePlatform().',
};
const OVERSIZED_IMPORTS = [
  { name: '@expo/vector-icons', message: 'Use Icon; the package index bundles every font.' },
  { name: 'date-fns/locale', message: 'Import one locale; the index bundles all of them.' },
];
const SCREEN_IMPORTS = [
  { name: 'axios', message: 'Requests belong in src/services.' },
  {
    name: 'react-native',
    importNames: [
      'Alert',
      'Button',
      'FlatList',
      'Linking',
      'Modal',
      'Pressable',
      'Text',
      'TextInput',
      'TouchableOpacity',
    ],
    message: 'Use the equivalent from src/components or src/hooks.',
  },
];

function restrictImports(files, { paths = [], patterns = [] }) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...OVERSIZED_IMPORTS, ...paths], patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-console': 'error',
    },
  };
}

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/services/apiTypes.d.ts'] },
  expoConfig,
  restrictImports(['index.js', 'App.js', 'src/**'], { patterns: [DEVICE_IMPORTS] }),
  restrictImports(['index.js', 'src/platform/**'], {}),
  restrictImports(['src/screens/**'], { paths: SCREEN_IMPORTS, patterns: [DEVICE_IMPORTS] }),
  { files: ['**/__tests__/**', 'test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.config.js', '**/*.mjs', 'e2e/**'], languageOptions: { globals: globals.node } },
  // Playwright fixtures call a parameter named `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
