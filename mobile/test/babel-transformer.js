const { createTransformer } = require('babel-jest');

const compiledFiles = new Map();

/** babel-jest, with one compilation for both platforms unless a file reads the inlined EXPO_OS. */
module.exports = {
  createTransformer({ platform }) {
    const transformer = createTransformer({
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'metro', platform },
    });
    return {
      ...transformer,
      process(source, filePath, options) {
        const key = [filePath, source.includes('EXPO_OS') && platform, source].join();
        if (!compiledFiles.has(key)) {
          compiledFiles.set(key, transformer.process(source, filePath, options));
        }
        return compiledFiles.get(key);
      },
    };
  },
};
