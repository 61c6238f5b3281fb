import type { Calls } from '../../../src/media/phone/binding';

// What the real libraries refuse, or hang on. The stand-in refuses the same.

export type System = 'android' | 'ios';

const ONLY_ON: Partial<Record<keyof Calls, System>> = {
  copy: 'android',
  displayName: 'android',
  addToGallery: 'android',
  renewedBookmark: 'ios',
};

function need(condition: boolean, otherwise: string): void {
  if (!condition) throw new Error(otherwise);
}

/** As Java's `URI.create` does, which expo-file-system calls on Android for every `file:` URI. */
export function checkFileUri(uri: string): void {
  const isIllegal = /[\s"<>[\\\]^`{|}]|%(?![\da-f]{2})/i.test(uri);
  need(!uri.startsWith('file:') || !isIllegal, `Illegal character in path: ${uri}`);
}

/** Swift's decoder refuses a fraction for an `Int`, and `null`, which JSON makes of NaN and Infinity. */
function checkNumbers(value: unknown, key: string): void {
  need(value !== null, `${key} is null`);
  if (typeof value === 'number') {
    need(key.startsWith('crop') || Number.isInteger(value), `${key} is ${value}`);
  } else if (typeof value === 'object') {
    for (const [inner, each] of Object.entries(value!)) {
      checkNumbers(each, Array.isArray(value) ? key : inner);
    }
  }
}

function checkVideo({ width, height, shots, boards }: Calls['writeVideo']): void {
  need(width % 2 === 0 && height % 2 === 0, 'H.264 needs an even size');
  need(
    shots.some(({ hasFrames }) => hasFrames),
    'A muxer cannot finish without a frame',
  );
  let reelMs = 0;
  for (const shot of shots) {
    need(shot.startMs >= 0 && shot.endMs > shot.startMs, 'Media3 refuses such a clip');
    need(shot.reelMs === reelMs && shot.holdMs >= 0, 'The shots do not follow one another');
    need(shot.cropLefts.length > 0 && shot.cropLefts.length === shot.cropTops.length, 'No crop');
    reelMs += shot.endMs - shot.startMs + shot.holdMs;
  }
  const isRising = boards.every(({ reelMs }, n) => (n ? reelMs > boards[n - 1]!.reelMs : !reelMs));
  need(isRising, 'The boards are out of order');
}

export function checkRequest(system: System | null, name: keyof Calls, request: object): void {
  need(!system || (ONLY_ON[name] ?? system) === system, `No call is named ${name}`);
  checkNumbers(request, name);
  if (name === 'writeVideo') checkVideo(request as Calls['writeVideo']);
  if (name === 'writeAudio') {
    const { stretches } = request as Calls['writeAudio'];
    need(stretches.length > 0, 'A muxer cannot finish without a sample');
    const isForward = stretches.every(({ startMs, endMs }) => startMs >= 0 && endMs > startMs);
    need(isForward, "The WAV's length would be wrong");
  }
  if (name === 'pictureRows') {
    const { frameMs } = request as Calls['pictureRows'];
    need(frameMs.length >= 3, 'A row takes three frames');
    const isRising = frameMs.every((timeMs, n) => timeMs >= (frameMs[n - 1] ?? 0));
    need(isRising, 'A decoder cannot go back');
  }
  if (name === 'share' && system === 'android') {
    const { uris } = request as Calls['share'];
    need(!uris.some((uri) => uri.startsWith('file:')), 'FileUriExposedException');
  }
}
