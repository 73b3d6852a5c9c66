const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  'uuid',
];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/test/setUpPhone.js'],
  testMatch: ['<rootDir>/**/__tests__/*.phone.test.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.cjs',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/__tests__/*.test.js'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
