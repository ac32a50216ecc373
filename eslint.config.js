import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

/** Each layer may import only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'services', 'constants'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const TEST_FILES = ['test/**', '*/test/**'];

/** Each of these has a `phone` and a `console` directory. Its other files serve both clients. */
const SPLIT_LAYERS = ['components', 'hooks', 'contexts', 'lib'];
const PHONE_DIRECTORIES = SPLIT_LAYERS.map((layer) => `${layer}/phone`);
const CONSOLE_DIRECTORIES = SPLIT_LAYERS.map((layer) => `${layer}/console`);
const SHARED_FILES = ['components/{shared,ui}/**', '{app,hooks,contexts,lib}/*.*'];

const TRANSLATED_FILES = [
  'app/[(]phone[)]/**',
  'components/{phone,shared,ui}/**',
  '{contexts,hooks,lib}/phone/**',
];
/** A capitalised word, or a word beside a space. No identifier, path or style value has either. */
const PROSE = String.raw`/^(?!Crewdocket$)[A-Z][a-z]+\b|\b[A-Za-z]{2,} | [a-z]{2,}\b/`;
const TEXT_PROPERTY = '/^(aria-label|description|hint|label|message|placeholder|subtitle|title)$/';
/** Text that only programmers read: errors, log entries, the names of keys, SVG values and types. */
const TECHNICAL_TEXT = [
  'NewExpression[callee.name=/Error$/] *',
  'CallExpression[callee.name=/^(logError|createErrorLogger)$/] *',
  'BinaryExpression[operator="==="] > *',
  'JSXAttribute[name.name="preserveAspectRatio"] > *',
  'TSTemplateLiteralType *',
].join(', ');
const LITERAL_TEXT = [
  String.raw`JSXText[value=/[A-Za-z]/]:not([value=/^\s*Crewdocket\s*$/])`,
  `:matches(JSXAttribute[name.name=${TEXT_PROPERTY}], Property[key.name=${TEXT_PROPERTY}]) > Literal[value=/[A-Za-z]/]`,
  `:matches(Literal[value=${PROSE}], TemplateElement[value.cooked=${PROSE}]):not(${TECHNICAL_TEXT})`,
].join(', ');
const ENGLISH_ONLY_IMPORT =
  'ImportSpecifier[imported.name=/^(ENGLISH|KIND_LABELS|describeError|describeSubject|formatCount|getErrorMessage)$/]';

const importZones = [
  {
    target: [...PHONE_DIRECTORIES, 'app/[(]phone[)]/**', 'index.ts'],
    from: [...CONSOLE_DIRECTORIES, 'services/console'],
    message: 'The phone app must not import console code.',
  },
  {
    target: [...CONSOLE_DIRECTORIES, 'app/console', 'index.web.ts'],
    from: [...PHONE_DIRECTORIES, 'services/phone'],
    message: 'The console must not import phone code.',
  },
  {
    target: SHARED_FILES,
    from: [...PHONE_DIRECTORIES, ...CONSOLE_DIRECTORIES],
    message: 'Shared code must not import the code of one client.',
  },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  {
    target: [...APP_LAYERS, 'index.ts', 'index.web.ts'],
    from: ['server', ...DEVELOPMENT_DIRECTORIES],
  },
  { target: 'server/src', from: [...APP_LAYERS, ...DEVELOPMENT_DIRECTORIES] },
  { target: 'domain/src', from: [...APP_LAYERS, ...DEVELOPMENT_DIRECTORIES, 'server'] },
  {
    target: APP_LAYERS.filter((layer) => layer !== 'services'),
    from: 'services/implementations',
    message: 'Only entry points import a service implementation.',
  },
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@crewdocket/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package to repeat a check that the compiler makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: TRANSLATED_FILES,
    // The error log is read by whoever runs the server.
    ignores: ['lib/phone/errorLog.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: LITERAL_TEXT,
          message: 'Move this text to the catalogs. See docs/development.md.',
        },
        {
          selector: ENGLISH_ONLY_IMPORT,
          message: "This is in English. Use the phone's formatter.",
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // Playwright requires a destructuring pattern even in a fixture with no dependencies.
    files: TEST_FILES,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
