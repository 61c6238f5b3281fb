import { ReelError } from '../errors';
import { chaptersOf } from '../reel/chapters';
import type { ReelPlan } from '../reel/plan';
import { formatTime } from '../time';

// YouTube shows chapters only if the first is at 0:00, there are three, and each lasts ten seconds.
const YOUTUBE_MIN_CHAPTERS = 3;
const YOUTUBE_MIN_MS = 10_000;
/** A description holds 5,000 bytes; this leaves the user room for some words of their own. */
const YOUTUBE_MAX_BYTES = 4500;
const YOUTUBE_FORBIDDEN = /[<>]/g;

/** Text for a YouTube description. Rallies share a chapter where its rules call for that. */
export function writeYouTubeChapters(plan: ReelPlan): string {
  for (let minMs = YOUTUBE_MIN_MS; ; minMs *= 1.5) {
    const chapters = chaptersOf(plan, { minMs, unitMs: 1000 });
    if (chapters.length < YOUTUBE_MIN_CHAPTERS) {
      throw new ReelError('invalid', { id: 'tooShortForYouTube' });
    }
    const text = chapters
      .map(
        ({ startMs, title }) => `${formatTime(startMs)} ${title.replace(YOUTUBE_FORBIDDEN, '')}\n`,
      )
      .join('');
    if (new TextEncoder().encode(text).length <= YOUTUBE_MAX_BYTES) return text;
  }
}
