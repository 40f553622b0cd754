const { getDefaultConfig } = require('expo/metro-config');

// Launch evaluates these anyway, and an inlined `require` at each use only adds bytecode.
const EAGER_IMPORT_SPECIFIERS = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-i18next',
  'react-native',
  'expo-modules-core',
  'invariant',
  '@rehal/domain/time',
  '@rehal/domain/verseKeys',
  '../kit',
  '../../kit',
  '../../components/kit',
  '../../theme',
  '../../../theme',
];

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel's module transform assigns an exported constant, where Expo's defines a getter for it.
    experimentalImportSupport: false,
    // A module is evaluated on the first use of one of its exports, instead of at launch. Import a
    // module that must run at launch without a binding: `import './module'`.
    inlineRequires: true,
    nonInlinedRequires: EAGER_IMPORT_SPECIFIERS,
  },
});

module.exports = config;
