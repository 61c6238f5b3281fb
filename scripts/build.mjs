// @ts-check
// Builds dist/ unless it is up to date. npm runs this before every `npx volleyreel` in a checkout,
// so it is plain JavaScript, which starts at once.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDERS = ['assets', 'models', 'public', 'scripts', 'src'];
const FILES = ['app.json', 'index.ts', 'metro.config.js', 'package.json', 'package-lock.json'];
const STAMP = 'dist/.inputs';

// npm would report success and leave a link to a deleted clone: https://github.com/npm/cli/issues/3692
const gitUrl = process.env._PACOTE_NO_PREPARE_;
if (gitUrl && process.env.npm_config_global === 'true') {
  console.error('npm cannot build a global package straight from git. Pack it first:');
  console.error(`  npm install -g "$(npm pack --silent ${gitUrl})"`);
  process.exit(1);
}

/** @type {(folder: string) => string[]} */
const pathsIn = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path));

const hash = createHash('sha256');
for (const path of [...FILES, ...FOLDERS.flatMap(pathsIn)].sort()) {
  hash.update(`${path} ${statSync(path).mtimeMs}\n`);
}
const inputs = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  console.error('Building VolleyReel...');
  rmSync(STAMP, { force: true });
  // Standard output is left to the command that follows, whose JSON may be read by a program.
  execSync('npm run -s build:cli && npm run -s build:web', { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, inputs);
}
