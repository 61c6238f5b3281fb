import { i18n } from '../i18n';
import type { Project } from '../project';
import { atOnce, type Sliced } from '../slices';
import { planningReel } from './plan';
import type { RallyPick, ReelSpec } from './spec';

const EXTENSION = '.mp4';
/** File systems allow 255 bytes, a character takes up to four, and the ending needs room too. */
const MAX_STEM_CHARACTERS = 50;
/** What some file system forbids, and the marks that make a name read backwards. */
const UNSAFE = /[\\/:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;
/** Windows takes these for devices, whatever follows the first dot. */
const DEVICE = /^(con|prn|aux|nul|com\d|lpt\d) *\./i;

/** A user's text as the start of a file name that every system accepts, and no command takes for an option. */
export function fileNameFor(text: string, ending: string): string {
  const words = text.normalize('NFC').replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const stem = [...words.replace(/^[-. ]+/, '')].slice(0, MAX_STEM_CHARACTERS).join('');
  const name = `${stem.replace(/[. ]+$/, '') || 'VolleyReel'}${ending}`;
  return DEVICE.test(name) ? `_${name}` : name;
}

export interface SeparateReel extends RallyPick {
  /** The rally's number in its match. */
  readonly number: number;
  /** As in "Final rally 07.mp4". No two are the same, even but for capitals. */
  readonly name: string;
  readonly spec: ReelSpec;
}

/** A reel for each rally of a spec, in its order. Each has the spec's options and its opening card. */
export function* separatingReels(
  projects: readonly [Project, ...Project[]],
  spec: ReelSpec,
): Sliced<SeparateReel[]> {
  const { entries } = yield* planningReel(projects, {
    ...spec,
    shape: 'wide',
    zoom: false,
    scoreboard: false,
  });
  const cards = spec.parts.slice(0, 1).filter(({ kind }) => kind === 'card');
  const used = new Set<string>();
  return entries.map(({ projectId, clipId, number }) => {
    const project = projects.find(({ id }) => id === projectId) ?? projects[0];
    // Zeros in front keep a folder in match order, and are the same whichever rallies are chosen.
    const digits = Math.max(2, String(project.clips.length).length);
    const rally = i18n.t(
      { id: 'rally {number} (ends a file name)', message: 'rally {number}' },
      { number: String(number).padStart(digits, '0') },
    );
    let name = fileNameFor(project.name, ` ${rally}${EXTENSION}`);
    for (let copy = 2; used.has(name.toLowerCase()); copy++)
      name = fileNameFor(project.name, ` ${rally} (${copy})${EXTENSION}`);
    used.add(name.toLowerCase());
    const parts = [...cards, { kind: 'rallies', projectId, clipIds: [clipId] } as const];
    return { projectId, clipId, number, name, spec: { ...spec, parts } };
  });
}

export const separateReels = (...given: Parameters<typeof separatingReels>): SeparateReel[] =>
  atOnce(separatingReels(...given));
