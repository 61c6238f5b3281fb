import { makeLongVideo, manyCuts, packetsOf, witness } from '../test/media/export-witness';
import { expect, scratch, SLOW, test } from './support';
import { projectOf } from './support/projects';

test(
  '150 cuts hold exactly their frames, in time with the sound, fast or not',
  SLOW,
  async ({ app, page }) => {
    const video = makeLongVideo(scratch('long.mp4'));
    const { edits, pieces } = manyCuts({ ...projectOf([video], {}).sources[0], uri: video });
    expect(pieces).toHaveLength(150);
    await app.seed(video, edits);
    await app.button('Export').click();

    for (const fast of [false, true]) {
      if (fast) {
        await app.button('More exports').click();
        await page.getByRole('switch', { name: 'Fast export' }).click();
      }
      const reel = await app.exportReel();
      // The source has B-frames and Chromium's encoder makes none, so they mark copied pictures.
      const times = packetsOf(reel).map(({ timeMs }) => timeMs);
      expect(times.some((timeMs, n) => timeMs > (times[n + 1] ?? Infinity))).toBe(fast);
      const seen = witness(reel, pieces);
      expect(seen.shown).toEqual(seen.wanted);
      expect(seen.worstPaceErrorMs).toBeLessThan(0.1);
      expect(seen.soundChecks).toBeGreaterThan(290);
      expect(seen.worstLagMs).toBeLessThan(2);
    }
  },
);
