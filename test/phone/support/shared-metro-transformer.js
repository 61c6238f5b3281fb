const expo = require(require('expo/metro-config').unstable_transformerPath);
const { compileOnce } = require('./compile-once');

module.exports = {
  ...expo,
  transform(config, root, path, source, options) {
    const compile = () => expo.transform(config, root, path, source, options);
    // An asset's file may differ by platform.
    if (options.type === 'asset') return compile();
    return compileOnce(`${options.type} ${path}`, source, compile);
  },
};
