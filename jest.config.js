// Runs each `NAME.jest.tsx` twice, with the files that iOS and Android would load.
const project = (system) => ({
  preset: `jest-expo/${system}`,
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/jest'],
  testMatch: ['**/*.jest.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^@script/(.*\\.txt)$': '<rootDir>/generated/text/$1',
    '^@script/(.*)$': '<rootDir>/generated/text/$1.js',
    '^@phone/(.*)$': '<rootDir>/jest/$1',
  },
  transform: {
    '\\.mjs$': require(`jest-expo/${system}/jest-preset`).transform['\\.[jt]sx?$'],
    '\\.txt$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  // These ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|birpc|htmlparser2|entities|dom(handler|utils|elementtype|-serializer))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
})

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/jest/bundle-first.js',
  // The first test of a file pays for transforming React Native.
  testTimeout: 120_000,
}
