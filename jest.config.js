const esmPackages = [
  '@exodus',
  '@invertase',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'hucre',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')}))`],
};
