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
});

// A .test.ts file runs once, in Node. A .test.tsx file runs as iOS and as Android.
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
