const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', 'test/**'];

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'build',
    'ios',
    'android',
    '.expo',
    'test-results',
    'src/data/migrations',
  ]),
  expo,
  // The type checker, Jest and Metro each fail on an import that does not resolve.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked, lingui.configs['flat/recommended']],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/jsx-no-literals': 'error',
      'lingui/no-single-variables-to-translate': 'off',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon from lucide-react-native/icons/NAME.',
        },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on the web: use Dialog.',
        },
      ],
    },
  },
]);
