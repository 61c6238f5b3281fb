const { execFileSync } = require('node:child_process');

/** The real engine needs workers and WebAssembly, so it runs outside Jest's sandbox. */
module.exports = () => {
  execFileSync('npx', ['tsx', 'test/phone/support/analyse-sample.mts'], { stdio: 'inherit' });
};
