import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { proposeMatches } from '../src/core/matches/propose';
import { seededRandom } from '../src/core/random';
import { intersect, lengthOf, type Span } from '../src/core/span';
import { rawSpan } from '../src/core/timeline/clip';
import { rallyTimesSchema, readJson } from './data';
import { shareOf } from './figures';
import { filmDay } from './tournament-day';

const DAYS = 200;
const MATCHES_A_DAY = 3;
/** Shorter recordings are single sets. */
const FEWEST_IN_A_MATCH = 80;

const wholeMatchesIn = (folder: string): (readonly Span[])[] =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => readJson(join(folder, name), rallyTimesSchema.partial()).recordings ?? [])
    .map(({ rallies }) => rallies)
    .filter(({ length }) => length >= FEWEST_IN_A_MATCH);

/** Real matches' rally times, three to a recording, with made-up warm-ups and serves. */
export function measureMatches(dataDir: string): object | null {
  const folder = join(dataDir, 'rally-times');
  const real = existsSync(folder) ? wholeMatchesIn(folder) : [];
  if (!real.length) return null;
  const random = seededRandom(1);
  const days = Array.from({ length: DAYS }, () => {
    const drawn = Array.from(
      { length: MATCHES_A_DAY },
      () => real[Math.floor(random() * real.length)]!,
    );
    const day = filmDay(drawn, random);
    return { ...day, proposed: proposeMatches(day.project).matches };
  });

  const counted = days.filter(({ proposed }) => proposed.length === MATCHES_A_DAY);
  const pairs = counted.flatMap(({ project, matches, proposed }) =>
    matches.map((truth, index) => {
      const keptIn = (span: Span | null): number =>
        project.clips.filter((clip) => span && clip.kept && intersect(rawSpan(clip), span)).length;
      const shared = intersect(truth, proposed[index]!);
      const isWhole = !!shared && lengthOf(shared) === lengthOf(truth);
      return { isWhole, extraClips: keptIn(proposed[index]!) - keptIn(shared) };
    }),
  );
  return {
    realMatches: real.length,
    daysWithRightCount: shareOf(counted.length, DAYS),
    matchesWhole: shareOf(pairs.filter(({ isWhole }) => isWhole).length, pairs.length),
    matchesWithoutWarmUp: shareOf(
      pairs.filter(({ extraClips }) => !extraClips).length,
      pairs.length,
    ),
  };
}
