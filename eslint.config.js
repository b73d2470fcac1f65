import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** Layers from top to bottom. A layer imports only from the layers below it. */
const APP_LAYERS = [
  ['app'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/state'],
  ['src/services'],
  ['src/engine'],
  ['src/schemas'],
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run downward only; see docs/architecture.md.',
}));

const productionZones = [
  {
    target: ['index.tsx', 'app', 'src', 'modules', 'server/src'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code does not import from dev/, test/ or bench/.',
  },
  {
    target: 'server/src',
    from: 'src',
    except: ['engine', 'schemas'],
    message: 'The server shares only src/engine and src/schemas with the app.',
  },
  { target: ['app', 'src'], from: 'server', message: 'The app does not import server code.' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'artifacts', 'ios', 'android', 'dev/ios', 'dev/android']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...productionZones] }],
    },
  },
  {
    files: ['src/engine/**', 'src/schemas/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|node:)', message: 'Rules have no UI or I/O.' }] },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
]);
