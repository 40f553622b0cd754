import expoPreset from 'jest-expo/jest-preset.js';

const [TRANSFORM_IGNORE_PATTERN, ...OTHER_IGNORE_PATTERNS] = expoPreset.transformIgnorePatterns;

const COMMON_CONFIG = {
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  transform: { '\\.db$': '<rootDir>/test/app/support/assetPathTransformer.cjs' },
  transformIgnorePatterns: [
    TRANSFORM_IGNORE_PATTERN.replace('(?!(', '(?!(@gorhom|@shopify|react-error-boundary|'),
    ...OTHER_IGNORE_PATTERNS,
  ],
  // The published builds of these libraries lack the worklet transform.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$':
      '<rootDir>/node_modules/$1/src/components/$2',
  },
};

export default {
  // The first render of a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    { ...COMMON_CONFIG, preset: 'jest-expo/ios' },
    { ...COMMON_CONFIG, preset: 'jest-expo/android', testMatch: ['**/entry.test.js'] },
  ],
};
