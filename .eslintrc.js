/** What the browser preview accepts, and a phone does not. */
const BROWSER_ONLY_SYNTAX = [
  {
    selector: 'Property[key.name=/^font(Weight|Style)$/]',
    message: 'Android falls back to the system font. Set fontFamily from the theme instead.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: 'Hermes has only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: 'NewExpression[callee.name="URL"]',
    message: "React Native's URL is incomplete. Build the string instead.",
  },
  {
    selector:
      'MemberExpression[object.name="AbortSignal"], MemberExpression[property.name="throwIfAborted"]',
    message: "React Native's AbortSignal has only `aborted` and the abort event.",
  },
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'VoiceOver cannot adjust this role. Use accessibilityRole="adjustable".',
  },
];

/** Dependencies point one way. Each directory of src/ lists those that it must not import. */
const SCREEN_LAYERS = ['screens', 'navigation', 'containers'];
const VIEW_LAYERS = [...SCREEN_LAYERS, 'components', 'hooks'];
const FORBIDDEN_LAYERS = {
  screens: ['services'],
  navigation: ['services'],
  containers: ['screens', 'services'],
  components: [...SCREEN_LAYERS, 'store', 'services'],
  hooks: ['screens', 'containers', 'components', 'services'],
  store: VIEW_LAYERS,
  services: [...VIEW_LAYERS, 'store'],
  device: [...SCREEN_LAYERS, 'hooks', 'store', 'services'],
  utils: [...VIEW_LAYERS, 'store', 'services'],
};

const LAYER_OVERRIDES = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  files: [`src/${layer}/**`],
  excludedFiles: ['*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            allowTypeImports: true,
            group: forbiddenLayers.flatMap((name) => [`../**/${name}`, `../**/${name}/**`]),
            message: `${layer}/ must not import ${forbiddenLayers.join(', ')}.`,
          },
          {
            group: [
              '../**/device',
              '../**/device/*',
              '!../**/device/',
              '!../**/device/types',
              '!../**/device/cameraTypes',
            ],
            message: 'Adapters arrive through DeviceAdapters.',
          },
        ],
      },
    ],
  },
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/server', '/build', '/test-results', '*.generated.*'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'navigator',
          'structuredClone',
          'window',
        ],
        'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX],
        'react-native/no-raw-text': ['error', { skip: ['AppText', 'SummaryCard'] }],
        'no-restricted-imports': [
          'error',
          {
            patterns: [{ group: ['**/dev/*'], message: 'The release must not depend on dev/.' }],
            paths: [
              { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/NAME.' },
              { name: 'date-fns', message: 'Import date-fns/FUNCTION.' },
            ],
          },
        ],
      },
    },
    ...LAYER_OVERRIDES,
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
  ],
};
