import { supervise } from './process/supervisor';

/** The commands that run FFmpeg's libraries. */
const SUPERVISED_COMMANDS = ['cut', 'detect', 'export', 'convert'];
/** Bundled apart, beside this file. */
const PROGRAM = new URL('program.mjs', import.meta.url);

// A reader such as `head` may close the pipe early. The work goes on.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

if (process.argv.slice(2, 4).some((word) => SUPERVISED_COMMANDS.includes(word))) {
  process.exitCode = await supervise(PROGRAM);
} else {
  await import(PROGRAM.href);
}
