const compiled = new Map();

/**
 * Babel takes most of these tests' time. A file that never names a platform compiles the same for
 * both, so the second platform reuses the first one's result.
 */
exports.compileOnce = (key, source, compile) => {
  if (/EXPO_OS|Platform/.test(source)) return compile();
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
};
