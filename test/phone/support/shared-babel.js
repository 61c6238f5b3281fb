const { compileOnce } = require('./compile-once');

exports.createTransformer = ({ wrapped: [babelJest, options] }) => {
  const babel = require(babelJest).createTransformer(options);
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, context) =>
      compileOnce(path, source, () => babel.process(source, path, context)),
  };
};
