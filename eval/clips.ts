import { findRallies } from '../src/core/detection/find-rallies';
import { intersect, overlaps, totalLength } from '../src/core/span';
import type { FeatureTools } from '../src/jobs/features';
import { readLabelledClips } from './clip-index';
import { everywhere, featuresOf } from './features';
import { shareOf } from './figures';

/** Each labelled real clip, taken as a recording of its own; null without that folder. */
export async function measureClips(dataDir: string, tools: FeatureTools): Promise<object | null> {
  const labelled = readLabelledClips(dataDir);
  if (!labelled) return null;
  const clips = await Promise.all(
    labelled.map(async (clip) => {
      const features = await featuresOf(clip.path, tools);
      const kept = findRallies(features, everywhere(features)).rallies.filter(
        (rally) => rally.kept,
      );
      const first = kept.find((rally) => clip.live.some((span) => overlaps(span, rally)));
      return { ...clip, kept, foundServe: first?.serve?.side ?? null };
    }),
  );
  const keptShare = (label: 'live' | 'dead'): number | null => {
    const covered = clips.flatMap((clip) =>
      clip[label].flatMap((span) => clip.kept.flatMap((rally) => intersect(span, rally) ?? [])),
    );
    return shareOf(totalLength(covered), totalLength(clips.flatMap((clip) => clip[label])));
  };
  const serves = clips.filter(({ serve }) => serve);
  const wrong = serves.filter(({ serve, foundServe }) => serve !== foundServe);
  return {
    labelled: clips.length,
    liveKeptShare: keptShare('live'),
    deadKeptShare: keptShare('dead'),
    serves: serves.length,
    serveSideShare: shareOf(serves.length - wrong.length, serves.length),
    wrongServes: wrong.map(({ file }) => file),
  };
}
