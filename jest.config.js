const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

const plainNode = {
  ...shared,
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'] },
    ],
  },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.tsx$`],
  setupFiles: ['<rootDir>/test/native/libraries.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./test/native/require-context-plugin')],
      },
    ],
  },
});

// A .test.ts file runs once, in Node. A .test.tsx file runs as iOS and as Android,
// unless it is named .ios.test.tsx or .android.test.tsx.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...plainNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/build/'],
    },
    phone('ios'),
    phone('android'),
    {
      ...plainNode,
      displayName: 'build',
      testMatch: ['<rootDir>/test/build/**/*.test.ts'],
    },
  ],
};
