/** Packages that publish only JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  'expo[^/]*',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
    // Metro implements `import()`; Jest's module loader does not.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.(js|mjs|ts|mts|tsx)$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each test file loads its own SQLite module, and a worker's memory grows with every file.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/{acceptance,platform}/**/*.test.{ts,tsx}']),
  ],
};
