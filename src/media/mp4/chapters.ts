/** The box counts its chapters, and the bytes of each title, in one byte. */
const MAX_COUNT = 255;
const TICKS_A_SECOND = 10_000_000;

/** The body of a `chpl` box, the chapter list that needs no track of its own. */
export function chapterBox(chapters: readonly { startS: number; title: string }[]): Uint8Array {
  // A longer list is thinned evenly, so that it still reaches the end of the reel.
  const step = Math.ceil(chapters.length / MAX_COUNT);
  const kept = chapters.filter((_, n) => n % step === 0);
  const entries = kept.flatMap(({ startS, title }) => {
    const entry = new Uint8Array(9 + MAX_COUNT);
    new DataView(entry.buffer).setBigUint64(0, BigInt(Math.round(startS * TICKS_A_SECOND)));
    entry[8] = new TextEncoder().encodeInto(title, entry.subarray(9)).written;
    return [...entry.subarray(0, 9 + entry[8])];
  });
  const versionAndFlags = [1, 0, 0, 0];
  const reserved = [0, 0, 0, 0];
  return Uint8Array.from([...versionAndFlags, ...reserved, kept.length, ...entries]);
}
