// Babel takes most of these tests' time. A file that never names a platform compiles the same for
// both, so the second preset reuses the first one's result.
const compiled = new Map();

exports.createTransformer = ({ wrapped: [babelJest, options] }) => {
  const babel = require(babelJest).createTransformer(options);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, context) {
      if (/EXPO_OS|Platform/.test(source)) return babel.process(source, path, context);
      if (!compiled.has(path)) compiled.set(path, babel.process(source, path, context));
      return compiled.get(path);
    },
  };
};
