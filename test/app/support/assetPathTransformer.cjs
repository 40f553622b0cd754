// Turns an imported database asset into its file path, which the fake databases service opens.
module.exports = {
  process: (source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
