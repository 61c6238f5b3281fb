import { basename } from 'node:path';

/** `signal` is what ended the process, if one did. */
export function crashMessage(paths: readonly string[], signal: string | null = null): string {
  if (signal === 'SIGKILL') {
    return 'The system stopped VolleyReel, most likely for lack of memory. Close other programs and try again.';
  }
  if (!paths.length) {
    return 'VolleyReel stopped unexpectedly. Install it again, or set VOLLEYREEL_DEBUG=1 to see why.';
  }
  const names = paths.map((path) => `"${basename(path)}"`).join(', ');
  return (
    `The video decoder crashed on ${paths.length > 1 ? `one of ${names}` : names}, ` +
    'which is probably damaged. Copy it from the camera again.'
  );
}
