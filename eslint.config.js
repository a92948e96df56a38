const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.e2e.ts'];

/** A layer imports only the layers after it. */
const LAYERS = ['App.tsx', 'screens', 'components', 'hooks', 'lib', 'theme'];

const NATIVE_IO_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-media-library',
  'expo-sharing',
  'expo-sqlite',
  'react-native-view-shot',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

const featureZones = readdirSync('src/screens', { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map(({ name }) => ({
    target: `src/screens/${name}`,
    from: 'src/screens',
    except: [`./${name}`],
    message: 'A feature imports no sibling feature. Move shared code to src/components.',
  }));

const entryZones = [
  {
    target: ['src/*', 'src/!(lib)/**', 'src/lib/*', 'src/lib/!(platform)/**'],
    from: 'src/lib/platform',
    message: 'Only the entries import src/lib/platform. Use the Services object.',
  },
  {
    target: ['src', 'index.ts'],
    from: 'dev',
    message: 'Only test files import from dev.',
  },
];

const rawTextImport = {
  regex: '^react-native(-gesture-handler)?$',
  importNames: ['Text'],
  allowTypeImports: true,
  message: 'Use Text from @/components/Text.',
};

const nativeIoImport = {
  group: NATIVE_IO_PACKAGES,
  allowTypeImports: true,
  message: 'Only src/lib/platform imports native I/O packages. Use the Services object.',
};

const reactNativeImport = {
  regex: '^(react$|expo($|[-/])|@expo|@react-navigation/)|react-native',
  message: 'src/lib/domain and src/lib/diagram import no React, React Native or Expo package.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'android', 'ios', 'screenshots']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      // The type check covers the exports of packages, and parsing them doubles the lint time.
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [rawTextImport, nativeIoImport]),
  restrictImports(['src/components/Text.tsx'], [nativeIoImport]),
  restrictImports(['src/lib/platform/**/*.{ts,tsx}'], [rawTextImport]),
  restrictImports(['src/lib/{domain,diagram}/**/*.{ts,tsx}'], [reactNativeImport]),
  {
    files: ['src/*/**/*.{js,ts,tsx}'],
    ignores: LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: `src holds only ${LAYERS.join(', ')}.` },
      ],
    },
  },
]);
