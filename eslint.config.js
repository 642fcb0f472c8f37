import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

// Top-level directories that each layer may import. `contract` is open to all, as a package.
const ALLOWED_IMPORTS = {
  app: ['components', 'store', 'engine', 'style', 'locales'],
  components: ['style'],
  style: [],
  locales: [],
  store: [],
  engine: ['store'],
  services: [],
  plugins: [],
  contract: [],
  server: [],
};

const UI_PACKAGES = {
  regex: '^(react|expo|@expo/|@react-)',
  message: 'This layer runs without React and Expo; pass a service as an argument.',
};
const HEADLESS_LAYERS = ['store', 'engine', 'contract', 'server'];

function forbidDirectories(directories) {
  return {
    regex: `^(\\.{1,2}/)+(${directories.join('|')})/`,
    message: 'This import crosses a layer boundary; see docs/architecture.md.',
  };
}

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    forbidDirectories([...forbiddenLayers, ...TOOLING_DIRECTORIES]),
    { group: ['@stowreel/server'], message: 'The app and the server share only the contract.' },
    ...(HEADLESS_LAYERS.includes(layer) ? [UI_PACKAGES] : []),
  ];
  return {
    files: [`${layer}/**/*.{js,jsx,cjs}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/.expo', '**/dist', '.cache', '.data', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every dependency, and fail on syntax and export maps that Node accepts.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['{server,plugins,dev,test,bench}/**/*.{js,jsx}', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{dev,test,bench}/**/*.{js,jsx}'], rules: { 'no-console': 'off' } },
  { files: ['test/phone/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(['server', ...TOOLING_DIRECTORIES])] },
      ],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
]);
