module.exports = {
  testEnvironment: '<rootDir>/test/time-zone-environment.js',
  testMatch: ['**/*.test.ts'],
  // Only a guard against hangs: the ten-year and property tests take minutes on a busy machine.
  testTimeout: 300_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};
