const { basename } = require('node:path');

/** Gives an asset's name where Metro gives its number. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};
