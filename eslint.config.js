import { posix } from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { LAYERS } from './layers.js';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

/** Holds a workspace's shipped code to the direction app → core ← server. */
function mayNotImport(workspace, others) {
  const group = others.flatMap((other) => [`@tikir/${other}/*`, `**/${other}/src/*`]);
  const patterns = [
    {
      group: [...group, '@tikir/dev/*', '../**/dev/*'],
      message: `${workspace} may not depend on this.`,
    },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import each icon by itself: all of them are 2.6 MB.',
    },
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  };
}

/** Refuses a cycle between a source tree's folders, or between the files of one. */
function importsRunOneWay([root, folders]) {
  const layers = folders.map((folder) => posix.join(root, folder, '*'));
  const zones = layers.map((layer, index) => ({
    target: layer,
    from: `${root}/**`,
    except: layers.slice(0, index + 1).map((earlier) => `${import.meta.dirname}/${earlier}`),
    message: 'A folder may import only those before it in layers.js.',
  }));
  return {
    files: [`${root}/**/*.{ts,tsx}`],
    ignores: TESTS,
    // Or the search for cycles would parse every library.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These parse every imported library, which takes minutes. TypeScript checks the same things.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Expo's rules about settings are for code that its bundler reads.
  {
    ignores: ['app/**', 'dev/app/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // A browser shows such text, and a phone throws.
    files: ['app/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal',
          message: 'Text must stand inside <Text>.',
        },
      ],
    },
  },
  // Playwright requires a fixture's first parameter to be a pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  mayNotImport('core', ['app', 'server']),
  mayNotImport('app', ['server']),
  mayNotImport('server', ['app']),
  Object.entries(LAYERS).map(importsRunOneWay),
);
