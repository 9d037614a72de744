const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** A folder may import only those before it. */
const LAYERS = [
  'constants',
  'localization',
  'utils',
  'engine',
  'services',
  'hooks',
  'components',
  'features',
  'screens',
  'navigation',
];
const FEATURES = [
  'places',
  'pay',
  'search',
  'account',
  'links',
  'safety',
  'profiles',
  'regulars',
  'jobs',
  'availability',
  'hiring',
  'phone-calendar',
  'schedule',
  'messaging',
  'notifications',
  'cover',
  'purchases',
];

const unplaced = readdirSync('features').filter((name) => !name.startsWith('.') && !FEATURES.includes(name));
if (unplaced.length > 0) throw new Error(`Give ${unplaced} a place in FEATURES, in eslint.config.js.`);

const oneWay = (folders) =>
  folders.slice(0, -1).map((target, index) => ({ target, from: folders.slice(index + 1) }));
const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});
const PURE_MODULES = '@/(engine|utils|localization|constants/teaching)|.*\\.(logic|collection|json)$';
const TESTS = ['**/*.test.*'];

module.exports = defineConfig([
  { ignores: ['.build', '.expo', 'functions/lib', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']] },
      ],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(LAYERS),
            ...oneWay(FEATURES.map((name) => `features/${name}`)),
            { target: LAYERS, from: 'functions' },
            { target: [...LAYERS, 'functions'], from: ['dev', 'scripts', 'tests'] },
          ],
        },
      ],
    },
  },
  {
    ignores: [...TESTS, 'tests/**', 'e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='text']:not(:function *)",
          message: 'Read words when they are needed: the language can change.',
        },
        {
          selector: "JSXAttribute[name.name='getId']",
          message: 'It reorders the stack, which react-native-screens cannot do.',
        },
      ],
    },
  },
  {
    files: ['screens/**', 'navigation/**', 'components/**', 'features/*/components/**'],
    rules: forbid(
      '^firebase/|services/(firebase|documents)$',
      'Reach the backend through a hook or a *-source file.',
    ),
  },
  {
    files: ['**/*.logic.ts', '**/*.collection.ts'],
    rules: forbid(
      `^(?!zod$|${PURE_MODULES})`,
      'Logic also runs on the server, so it imports only other logic.',
    ),
  },
  {
    files: ['utils/**'],
    ignores: TESTS,
    rules: forbid('^(@?react|@?expo|firebase)', 'Helpers run on both the phone and the server.'),
  },
  {
    files: ['engine/**'],
    ignores: TESTS,
    rules: forbid(
      '^(?!\\.|@/constants/teaching|@/utils/(?!.*(schemas|formats)))',
      'The engine has no wording, storage or screens.',
    ),
  },
  {
    files: ['functions/**'],
    ignores: TESTS,
    rules: forbid(`^(?=@/)(?!${PURE_MODULES})`, 'The server shares only logic files with the app.'),
  },
]);
