import type { ScreenEvent } from './events';

const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\x1b[K';

/** File names and edit lists are the user's text: they must not steer the terminal. */
const plain = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

let loggedTenth = 0;

/** A terminal gets a bar, and a log gets a line for each tenth. */
function showProgress(label: string, share: number, timeLeft: string): void {
  const { stderr } = process;
  const figures = `${`${Math.floor(share * 100)}%`.padStart(4)}  ${timeLeft}`.trimEnd();
  if (stderr.isTTY) {
    const bar = '█'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    const line = `${label} ${bar} ${figures}`;
    stderr.write(CLEAR_LINE + line.slice(0, (stderr.columns || Infinity) - 1));
  } else if (Math.floor(share * 10) > loggedTenth) {
    loggedTenth = Math.floor(share * 10);
    console.error(`${label} ${figures}`);
  }
}

/** The console ignores a closed pipe, so a reader such as `head` does not stop an export. */
export function show(event: ScreenEvent): void {
  if (event.type === 'progress') return showProgress(event.label, event.share, event.timeLeft);
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE);
  if (event.type === 'progressEnd') loggedTenth = 0;
  else if (event.type === 'print') console.log(plain(event.line));
  else console.error(plain(event.line));
}
