const ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@siteed',
  '@audio',
  'd3-',
  'fast-check',
  'pure-rand',
  'lucide-react-native',
  'tinybase',
  'uuid',
];

const common = {
  // Looking a global up in Jest's sandbox is slow enough to dominate signal processing.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
  testMatch: ['<rootDir>/tests/phone/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
});

module.exports = {
  globalSetup: './tests/engine/build.js',
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts', '<rootDir>/tests/node/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
