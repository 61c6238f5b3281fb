import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compareRallies, poolComparisons, type Comparison } from '../../src/core/detection/compare';
import { findRallies } from '../../src/core/detection/find-rallies';
import type { Findings, Rally } from '../../src/core/detection/types';
import type { FeatureTools } from '../../src/jobs/features';
import { readLabelledClips, type LabelledClip } from '../clip-index';
import { everywhere, featuresOf } from '../features';
import { calibrationOf, figuresOf, serveSideShare, shareOf } from '../figures';
import { FORM_NAMES, FORMS, type FormName } from './forms';
import { refilm, stitch, type TrueRally } from './stitch';

export interface GridOptions {
  readonly minutes: number;
  readonly venues?: readonly string[] | undefined;
  readonly forms?: readonly FormName[] | undefined;
  /** Where the videos are kept between runs. */
  readonly folder: string;
}

/** One venue in one form. */
interface Cell {
  readonly venue: string;
  readonly form: FormName;
  readonly comparison: Comparison<Rally, TrueRally>;
  readonly isPoor: boolean;
  readonly keptWithoutPlay: number;
}

/** The recording with no play is this share of the match's length. */
const IDLE_SHARE = 0.25;
/** A recording that scores under this must be called poor. */
const POOR_F1 = 0.7;

/** The venues that have both a rally and dead time to stitch. */
function venuesOf(clips: readonly LabelledClip[]): Map<string, LabelledClip[]> {
  const venues = new Map<string, LabelledClip[]>();
  for (const clip of clips) {
    const venue = clip.venue ?? clip.file;
    venues.set(venue, [...(venues.get(venue) ?? []), clip]);
  }
  return new Map(
    [...venues].filter(
      ([, own]) => own.some(({ live }) => live.length) && own.some(({ dead }) => dead.length),
    ),
  );
}

/** Named after all that its videos are made from, so that none is ever stale. */
function folderFor(clips: readonly LabelledClip[], parent: string): string {
  const hash = createHash('sha256').update(readFileSync(join(__dirname, 'stitch.ts')));
  for (const form of Object.values(FORMS)) hash.update(form([{ startMs: 0, endMs: 1 }]));
  for (const { path, live, dead } of clips) {
    hash.update(readFileSync(path)).update(JSON.stringify([live, dead]));
  }
  const folder = join(parent, hash.digest('hex').slice(0, 16));
  mkdirSync(folder, { recursive: true });
  return folder;
}

function summarise(cells: readonly Cell[]): Record<string, unknown> {
  const scores = cells.map(({ comparison }) => comparison.eventF1);
  const pooled = poolComparisons(cells.map(({ comparison }) => comparison));
  const names = (some: readonly Cell[]): string[] =>
    some.map(({ venue, form }) => `${venue} ${form}`);
  return {
    meanEventF1: shareOf(
      scores.reduce((sum, score) => sum + score, 0),
      cells.length,
    ),
    worstEventF1: shareOf(Math.min(...scores), 1),
    ...figuresOf(pooled),
    serveSideShare: serveSideShare(pooled, ({ serve }) => [serve]),
    poorShare: shareOf(cells.filter(({ isPoor }) => isPoor).length, cells.length),
    badButNotPoor: names(cells.filter((it) => it.comparison.eventF1 < POOR_F1 && !it.isPoor)),
    keptWithoutPlay: names(cells.filter(({ keptWithoutPlay }) => keptWithoutPlay > 0)),
  };
}

/** Every venue in every form, with and without play; null when no venue can be stitched. */
export async function measureGrid(
  dataDir: string,
  { minutes, venues: wanted, forms = FORM_NAMES, folder }: GridOptions,
  tools: FeatureTools,
): Promise<object | null> {
  const venues = venuesOf(readLabelledClips(dataDir) ?? []);
  const unknown = wanted?.find((venue) => !venues.has(venue));
  if (unknown) throw new Error(`"${unknown}" is not one of: ${[...venues.keys()].join(', ')}.`);
  if (venues.size === 0) return null;
  const find = async (path: string): Promise<Findings> => {
    const features = await featuresOf(path, tools);
    return findRallies(features, everywhere(features));
  };

  const cells: Cell[] = [];
  for (const venue of wanted ?? venues.keys()) {
    const clips = venues.get(venue)!;
    const own = folderFor(clips, folder);
    const match = stitch(own, clips, Math.round(minutes * 60_000), true);
    const idle = stitch(own, clips, Math.round(minutes * 60_000 * IDLE_SHARE), false);
    for (const form of forms) {
      console.error(`  ${venue}, ${form}`);
      const { rallies, quality } = await find(refilm(match.path, form, match.rallies));
      const withoutPlay = await find(refilm(idle.path, form, match.rallies));
      cells.push({
        venue,
        form,
        comparison: compareRallies(rallies, match.rallies),
        isPoor: quality.grade === 'poor',
        keptWithoutPlay: withoutPlay.rallies.filter(({ kept }) => kept).length,
      });
    }
  }

  const by = (key: 'venue' | 'form', report: (group: Cell[]) => unknown): object =>
    Object.fromEntries(
      [...new Set(cells.map((cell) => cell[key]))].map((name) => [
        name,
        report(cells.filter((cell) => cell[key] === name)),
      ]),
    );
  return {
    ...summarise(cells),
    calibration: calibrationOf(poolComparisons(cells.map(({ comparison }) => comparison))),
    byVenue: by('venue', summarise),
    byForm: by('form', summarise),
    eventF1ByCell: by('venue', (group) =>
      Object.fromEntries(
        group.map(({ form, comparison }) => [form, shareOf(comparison.eventF1, 1)]),
      ),
    ),
  };
}
