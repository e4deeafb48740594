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
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
  ],
};
