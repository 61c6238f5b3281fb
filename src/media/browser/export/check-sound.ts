import { ReelError } from '../../../core/errors';
import type { ExportRequest } from '../../engine';
import type { Host } from '../../recording/host';
import { withRecording } from '../../recording/open/open';
import type { Recording, SoundPeriod } from '../../recording/recording';

/** Longer than a damaged stretch is likely to be, and decoded in a moment. */
const TRIAL_MS = 5000;

/** A decoder may accept a format and then fail on all of it. */
async function failsThroughout({ track, zeroS }: SoundPeriod, startMs: number): Promise<boolean> {
  let [hasDecoded, hasFailed] = [false, false];
  await track.read(zeroS + startMs / 1000, zeroS + (startMs + TRIAL_MS) / 1000, {
    onBlock: () => (hasDecoded = true),
    onDamage: () => (hasFailed = true),
  });
  return hasFailed && !hasDecoded;
}

async function losesSound({ notes, sounds }: Recording, startMs: number): Promise<boolean> {
  if (notes.some(({ code }) => code === 'soundUndecodable')) return true;
  const period = sounds.find(({ endS }) => endS > startMs / 1000);
  return !!period && failsThroughout(period, startMs);
}

/** Rejects if a recording has sound and the reel, though not muted, would get none of it. */
export async function checkSound(host: Host, { items, mute }: ExportRequest): Promise<void> {
  const heard = mute ? [] : items.filter(({ kind }) => kind !== 'still');
  for (const uri of new Set(heard.map(({ file }) => file.uri))) {
    const own = heard.filter(({ file }) => file.uri === uri);
    let isLost = true;
    // Where a rally's sound is damaged, that of another moment shows that the decoder works.
    for (const startMs of [...own.map((item) => item.startMs), 0]) {
      const trial = { startMs, endMs: startMs + TRIAL_MS };
      isLost = await withRecording(host, uri, (recording) => losesSound(recording, startMs), trial);
      if (!isLost) break;
    }
    if (isLost) throw new ReelError('codec', { id: 'reelWouldBeSilent', name: own[0]!.file.name });
  }
}
