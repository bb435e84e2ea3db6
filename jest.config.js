const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  'jest-expo',
  'standard-navigation',
  '@noble',
  'p-limit',
  'yocto-queue',
];

export default {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.js'],
    // Compiles components as the release bundle does.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      'react-native-reanimated/plugin',
      '@react-native/babel-preset',
    ],
  })),
};
