// These packages publish code that Node cannot load as it is.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
];

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  // Looking up Math through the sandbox's global object slows signal code several times over.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: [
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    // The preset's caller, with React Compiler on as it is in every bundle.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The default leaves one core idle, which doubles the run on a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first flow of a file also waits for Babel to transform every screen.
  testTimeout: 300_000,
};
