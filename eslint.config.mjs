import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const NON_PRODUCT_CODE = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Product code does not import development or test code.',
};
const SERVER_CODE = {
  regex: '(^@eloba|\\.\\.)/server',
  message: 'Share code through the contract.',
};
const MOBILE_CODE = {
  regex: '(^@eloba|\\.\\.)/mobile',
  message: 'Share code through the contract.',
};
const NATIVE_ONLY_MODULES = {
  regex:
    '^(expo-(secure-store|file-system|sharing|notifications)|react-native-(maps|webrtc|incall-manager)|@sentry/|@react-native-(community|async-storage)/)|/device/',
  message: 'Only lib/device imports native-only modules; use getServices().',
};
const WHOLE_LIBRARIES = {
  regex: '^(heroui-native|@expo/vector-icons)$',
  message: 'Import one component by its path, to keep the bundle small.',
};
const ANY_ASCII_MODULES = {
  regex: '^@eloba/contract/(search|hashtags)$',
  message: 'Use contract/spelling or contract/captions: any-ascii adds 700 KB to the bundle.',
};
const MODULE_ENTRIES = {
  regex: '\\.(routes|socket|jobs|module)$',
  message: "Only an area's module file imports its routes, socket events and jobs.",
};
const SOCKET_CLIENT = {
  regex: '^socket\\.io-client',
  message: "Use the account's one socket through lib/realtime.",
};
const ENVIRONMENT = {
  object: 'process',
  property: 'env',
  message: 'Only config reads the environment.',
};
const MOBILE_PATTERNS = [
  SERVER_CODE,
  NATIVE_ONLY_MODULES,
  WHOLE_LIBRARIES,
  ANY_ASCII_MODULES,
  SOCKET_CLIENT,
];

function forbidLayers(...layers) {
  return {
    regex: `^(@|\\.\\.)(/\\.\\.)*/(${layers.join('|')})(/|$)`,
    message: `This layer does not import ${layers.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: ['**/*.test.*', '**/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCT_CODE, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/android',
    '**/ios',
    'e2e/output',
    '**/uniwind-types.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // tsc and the test runners already report these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.test.*', 'server/**', 'e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['mobile/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['mobile/*/**'],
    ignores: ['**/*.test.*', '**/test/**', 'mobile/lib/device/device-services.ts'],
    rules: { 'no-restricted-properties': ['error', ENVIRONMENT] },
  },
  {
    files: ['server/src/**', 'contract/src/**'],
    ignores: ['**/*.test.ts', 'server/src/platform/config.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ENVIRONMENT],
    },
  },
  restrictImports('contract/src/**', SERVER_CODE, MOBILE_CODE),
  restrictImports('server/src/**', MOBILE_CODE),
  restrictImports('server/src/platform/**', MOBILE_CODE, forbidLayers('modules')),
  restrictImports('server/src/modules/*/!(*.module).ts', MOBILE_CODE, MODULE_ENTRIES),
  restrictImports('server/src/modules/*/*.{routes,socket}.ts', MOBILE_CODE, MODULE_ENTRIES, {
    regex: '\\.tables$',
    message: 'Routes and socket events reach tables through a service.',
  }),
  restrictImports('server/src/modules/*/*.tables.ts', MOBILE_CODE, {
    regex: '\\.(routes|socket|jobs|module|service|queries)$',
    message: 'Tables import only other tables and the platform.',
  }),
  restrictImports('mobile/*.ts', SERVER_CODE),
  restrictImports('mobile/*/**', ...MOBILE_PATTERNS, forbidLayers('app')),
  restrictImports(
    'mobile/components/ui/**',
    ...MOBILE_PATTERNS,
    forbidLayers('app', 'hooks', 'store'),
    {
      regex: '^(@/components/(?!ui/)|\\.\\./\\w)',
      message: 'The kit imports no other components.',
    },
  ),
  restrictImports('mobile/hooks/**', ...MOBILE_PATTERNS, forbidLayers('app', 'components')),
  restrictImports(
    'mobile/store/**',
    ...MOBILE_PATTERNS,
    forbidLayers('app', 'components', 'hooks'),
  ),
  restrictImports(
    'mobile/{constants,lib,schema}/**',
    ...MOBILE_PATTERNS,
    forbidLayers('app', 'components', 'hooks', 'store'),
  ),
  restrictImports(
    'mobile/lib/realtime/socket-connection.ts',
    SERVER_CODE,
    NATIVE_ONLY_MODULES,
    forbidLayers('app', 'components', 'hooks', 'store'),
  ),
  restrictImports(
    'mobile/lib/device/**',
    SERVER_CODE,
    forbidLayers('app', 'components', 'hooks', 'store'),
  ),
]);
