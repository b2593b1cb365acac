/** Each layer imports only the layers after it. */
const LAYERS = ['app', 'features', 'shared', 'services', 'domain', 'types'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

const HERMES_MESSAGE = 'Hermes lacks this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['src/types/generated/'],
  settings: {
    'import/extensions': ['.js', '.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx', './index.js'], from: './dev' },
          {
            target: [
              './App.tsx',
              './src/!(services)/**',
              './src/services/!(device)/**',
              './dev',
            ],
            from: './src/services/device/native',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Segmenter',
            'supportedValuesOf',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...['formatToParts', 'toSorted', 'groupBy'].map(property => ({
            property,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: HERMES_MESSAGE,
          },
          {
            selector:
              'JSXElement > JSXExpressionContainer > LogicalExpression[operator="&&"] > :matches(Identifier[name=/(count|index)$/i], MemberExpression[property.name=/(length|size|count|index)$/i]).left',
            message: 'A 0 would be rendered outside Text. Compare the number.',
          },
          {
            selector:
              'JSXOpeningElement[name.name=/^(ActivityIndicator|Picker|Switch)$/] > JSXAttribute[name.name="aria-label"]',
            message:
              'On a phone this component ignores aria-label. Use accessibilityLabel.',
          },
        ],
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: HERMES_MESSAGE },
        ],
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: ['src/features/*/*/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['../../[a-z]*/*'],
                message: 'Import another feature through its index.ts.',
              },
            ],
          },
        ],
      },
    },
  ],
};
