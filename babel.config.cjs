module.exports = {
  presets: ['babel-preset-expo'],
  // Each module assigns `__esModule`, which takes less bytecode than `Object.defineProperty`.
  assumptions: { enumerableModuleMeta: true },
};
