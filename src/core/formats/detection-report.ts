import { z } from 'zod';
import { GRAPHS } from '../detection/features/graphs';
import { STEP_MS, type MatchFeatures } from '../detection/types';
import { areaSchema, type Clip, type Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { intersect, overlapping, type Span } from '../span';
import { isPossible, rawSpan } from '../timeline/clip';
import { playableSpans } from '../timeline/range';

/*
 * A detection report is one line of JSON, then the picture rows, then the sound rows. It holds what
 * the rally finder reads and what the user made of its result, and nothing else: no name, path, date,
 * tag or note.
 */

const FORMAT = 'volleyreel-detection-report';
const NEWLINE = 10;

const spanSchema = z.object({ startMs: z.int(), endMs: z.int() });

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(1),
  /** The version of the feature graphs that wrote the rows. */
  graphs: z.string(),
  stepCount: z.int().nonnegative(),
  hasSound: z.boolean(),
  aspect: z.number().positive(),
  /** Where rallies were looked for. Rows elsewhere are blank. */
  spans: z.array(spanSchema),
  court: areaSchema.nullable(),
  /** The rallies as the user left them. One that is not `checked` is only the finder's own word. */
  rallies: z.array(spanSchema.extend({ checked: z.boolean() })),
  /** Possible rallies that the user has neither accepted nor dismissed. */
  undecided: z.array(spanSchema),
});

export type DetectionReport = Pick<
  z.infer<typeof headerSchema>,
  'spans' | 'court' | 'rallies' | 'undecided'
> & { readonly features: MatchFeatures };

/**
 * Toss to dead ball, as far as a clip tells. An end that the user drew out beyond its padding shows
 * that the finder had cut the rally short, and is taken to have the usual padding itself.
 */
function correctedPlay(clip: Clip, { paddingBeforeMs, paddingAfterMs }: Project): Span {
  const raw = rawSpan(clip);
  if (!clip.play) return raw;
  const widened = {
    startMs: Math.min(clip.play.startMs, raw.startMs + paddingBeforeMs),
    endMs: Math.max(clip.play.endMs, raw.endMs - paddingAfterMs),
  };
  return intersect(widened, raw) ?? raw;
}

/** Copies only the rows inside `spans`, so that an ignored section leaves no trace. */
function copyRows(
  from: Uint8Array,
  to: Uint8Array,
  rowBytes: number,
  spans: readonly Span[],
): void {
  for (const { startMs, endMs } of spans) {
    const [first, end] = [Math.ceil(startMs / STEP_MS), Math.floor(endMs / STEP_MS)];
    const rows = from.subarray(first * rowBytes, end * rowBytes);
    if (rows.length) to.set(rows, first * rowBytes);
  }
}

export function writeDetectionReport(
  project: Project,
  features: MatchFeatures,
): Uint8Array<ArrayBuffer> {
  const { stepCount, picture, sound, aspect } = features;
  const analysed = project.analysed?.spans ?? [];
  const spans = playableSpans(project).flatMap((span) =>
    analysed.flatMap((it) => intersect(span, it) ?? []),
  );
  const isInside = (clip: Clip): boolean => overlapping(spans, rawSpan(clip)).length > 0;
  const header: z.infer<typeof headerSchema> = {
    format: FORMAT,
    version: 1,
    graphs: GRAPHS.version,
    stepCount,
    hasSound: sound !== null,
    aspect,
    spans,
    court: project.court,
    rallies: ralliesOf(project)
      .filter(isInside)
      .map((clip) => ({ ...correctedPlay(clip, project), checked: clip.reviewed })),
    undecided: project.clips.filter((clip) => isPossible(clip) && isInside(clip)).map(rawSpan),
  };

  const line = new TextEncoder().encode(`${JSON.stringify(header)}\n`);
  const bytes = new Uint8Array(line.length + picture.length + (sound?.length ?? 0));
  bytes.set(line);
  copyRows(picture, bytes.subarray(line.length), GRAPHS.picture.rowBytes, spans);
  if (sound)
    copyRows(sound, bytes.subarray(line.length + picture.length), GRAPHS.sound.rowBytes, spans);
  return bytes;
}

/** Only the evaluation and the training read reports, so its errors are for developers. */
export function readDetectionReport(name: string, bytes: Uint8Array): DetectionReport {
  const rowsAt = bytes.indexOf(NEWLINE) + 1;
  let header: z.infer<typeof headerSchema>;
  try {
    header = headerSchema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(0, rowsAt))));
  } catch (cause) {
    throw new Error(`"${name}" is not a detection report of version 1.`, { cause });
  }
  const { graphs, stepCount, hasSound, aspect, spans, court, rallies, undecided } = header;
  if (graphs !== GRAPHS.version) {
    throw new Error(
      `"${name}" has features of the graphs ${graphs}, and these are ${GRAPHS.version}.`,
    );
  }
  const soundAt = rowsAt + stepCount * GRAPHS.picture.rowBytes;
  const length = soundAt + (hasSound ? stepCount * GRAPHS.sound.rowBytes : 0);
  if (bytes.length !== length) {
    throw new Error(
      `"${name}" is damaged: it has ${bytes.length} bytes, and should have ${length}.`,
    );
  }
  const [picture, sound] = [
    bytes.subarray(rowsAt, soundAt),
    hasSound ? bytes.subarray(soundAt) : null,
  ];
  return { features: { stepCount, picture, sound, aspect }, spans, court, rallies, undecided };
}
