const reactNativeConfig = require('@react-native/eslint-config/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

const barrelImports = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single function or icon.',
}));

const rawControlImports = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TouchableHighlight', 'TouchableOpacity'],
  allowTypeImports: true,
  message: 'Use the themed, accessible equivalent in components/.',
};

const nativeModuleImports = {
  group: [
    '@notifee/react-native',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/*',
    '@sentry/react-native',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    '**/native/*',
    '!@react-navigation/native/*',
  ],
  message: 'Only services/native/ and the entry points use native modules. Take a service instead.',
};

const reactImports = {
  regex: '^react(-native)?$',
  allowTypeImports: true,
  message: 'This layer must run without React.',
};

/** Forbids `files` to import from dev/, test/ and the top-level `directories`. */
function restrictImports(files, { directories = [], paths = [], patterns = [] }) {
  const forbiddenDirectories = ['dev', 'test', ...directories];
  const directoryImports = {
    regex: `^(\\.{1,2}/)+(${forbiddenDirectories.join('|')})/`,
    message: `This layer must not import from: ${forbiddenDirectories.join(', ')}.`,
  };
  return {
    files,
    ignores: [...testFiles, 'dev/**', '*.config.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...barrelImports, ...paths], patterns: [directoryImports, ...patterns] },
      ],
    },
  };
}

const uiDirectories = ['screens', 'navigation', 'components'];
const reactDirectories = [...uiDirectories, 'hooks', 'contexts'];

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'dist/', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    // The preset's Flow plugin does not support ESLint 9, and no file uses Flow.
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-empty': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-restricted-syntax': [
        'error',
        { selector: 'ExportAllDeclaration', message: 'Import from the defining module.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { jest: 'readonly' } } },

  // Imports point one way: screens -> hooks -> db and services -> domain. The last match applies.
  restrictImports(['**/*.{ts,tsx}'], {
    paths: [rawControlImports],
    patterns: [nativeModuleImports],
  }),
  restrictImports(['components/**/*.{ts,tsx}'], {
    directories: ['screens', 'db'],
    patterns: [nativeModuleImports],
  }),
  restrictImports(['hooks/**/*.{ts,tsx}', 'contexts/**/*.{ts,tsx}'], {
    directories: ['screens'],
    paths: [rawControlImports],
    patterns: [nativeModuleImports],
  }),
  restrictImports(['db/**/*.ts', 'services/**/*.ts'], {
    directories: reactDirectories,
    patterns: [nativeModuleImports, reactImports],
  }),
  restrictImports(['services/native/**/*.{ts,tsx}'], { directories: ['screens', 'hooks', 'db'] }),
  restrictImports(['domain/**/*.ts'], {
    directories: [...reactDirectories, 'db', 'services', 'theme'],
    patterns: [nativeModuleImports, reactImports],
  }),
];
