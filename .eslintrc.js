const missingInHermes = 'Hermes does not implement this API.';

/** Each layer may import only the layers listed after it. */
const layers = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['backup', 'spreadsheet', 'sync', 'reminders', 'account'],
  ['storage', 'api', 'zip'],
  ['domain'],
];

function restrictImports(forbiddenDirectories) {
  return [
    'error',
    {
      paths: [
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
      ],
      patterns: [
        { group: ['**/dev/**'], message: 'src/ must not import dev/.' },
        ...forbiddenDirectories.map(directory => ({
          group: [`@/${directory}/**`, `../**/${directory}/**`],
          message: `This layer must not import src/${directory}.`,
        })),
      ],
    },
  ];
}

const layerOverrides = layers.map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**`),
  rules: {
    '@typescript-eslint/no-restricted-imports': restrictImports([
      'platform/native',
      ...layers
        .slice(0, index)
        .flat()
        .filter(directory => directory !== 'navigation'),
    ]),
  },
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['output/', 'server/', 'android/', 'ios/', '*.generated.*'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    { files: ['e2e/**', 'dev/preview/**'], env: { browser: true } },
    {
      files: ['App.tsx', 'src/**', 'dev/**', 'bench/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': restrictImports([
          'platform/native',
        ]),
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'crypto', 'structuredClone', 'TextDecoder'].map(
            name => ({ name, message: missingInHermes }),
          ),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: missingInHermes },
          { object: 'Object', property: 'groupBy', message: missingInHermes },
          { object: 'Map', property: 'groupBy', message: missingInHermes },
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: missingInHermes,
          },
        ],
      },
    },
    ...layerOverrides,
  ],
};
