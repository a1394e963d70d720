const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@rules/(.*)$': '<rootDir>/supabase/functions/_shared/rules/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/.local/'];

const quiet = '<rootDir>/test/helpers/quiet.ts';

const underNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.[jt]s$': '@swc/jest' },
  // jose ships only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
  setupFilesAfterEnv: [quiet],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
  setupFilesAfterEnv: [quiet, '<rootDir>/test/screens/setup.tsx'],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  // The first screen test compiles React Native.
  testTimeout: 120_000,
  projects: [
    underNode('lib'),
    underNode('release'),
    underNode('tools'),
    { ...underNode('server'), setupFilesAfterEnv: [quiet, '<rootDir>/test/server/setup.ts'] },
    onPhone('ios'),
    onPhone('android'),
  ],
};
