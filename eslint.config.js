const expo = require('eslint-config-expo/flat')
const prettier = require('eslint-config-prettier')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// A folder may import from itself and from those after it.
const TIERS = [
  'navigation',
  'components/screens',
  'components/sections',
  'components/features',
  'components/primitives',
  'hooks',
  'stores',
  'data',
  'platform',
  'page-script',
  'lib',
  'tokens',
  'types',
]
const UI_AND_PLATFORM = ['react', 'react-dom', 'react-native', 'react-native-*', 'expo', 'expo-*']
const TESTS = ['**/*.test.*', '**/*.jest.*']

const tierRules = TIERS.map((tier, index) => ({
  files: [`src/${tier}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['../*'], message: 'Import from another folder with the @/ alias.' },
          ...TIERS.slice(0, index).map((above) => ({
            group: [`@/${above}`],
            message: `${tier} may not import from ${above}.`,
          })),
          ...(['page-script', 'lib', 'types'].includes(tier)
            ? [{ group: UI_AND_PLATFORM, message: `${tier} is free of React and the platform.` }]
            : []),
        ],
      },
    ],
  },
}))

module.exports = defineConfig([
  { ignores: ['dist', 'generated', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  prettier,
  {
    rules: {
      'no-empty': 'error',
      // The type checker resolves imports, and far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,modules,desktop,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['jest/**', '**/*.jest.*'], languageOptions: { globals: globals.jest } },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"]',
          message: 'Await it, or a failing property passes its test.',
        },
      ],
    },
  },
  ...tierRules,
])
