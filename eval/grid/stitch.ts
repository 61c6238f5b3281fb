import { execFileSync } from 'node:child_process';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CourtSide } from '../../src/core/project';
import { lengthOf, type Span } from '../../src/core/span';
import { Dice } from '../../src/sim/dice';
import type { LabelledClip } from '../clip-index';
import { FORMS, type FormName } from './forms';

export type TrueRally = Span & { readonly serve?: CourtSide | null | undefined };

export interface Stitched {
  readonly path: string;
  readonly rallies: readonly TrueRally[];
}

interface Piece {
  readonly name: string;
  readonly durationMs: number;
}

const FPS = 30;
/** How much of a clip is shown round its rally, where the clip has that much. */
const MARGIN_MS = { before: 1000, after: 2000 };
const GAP = { medianMs: 11_000, spread: 0.35 };
const ENCODING = [
  '-an',
  '-c:v',
  'libx264',
  '-preset',
  'superfast',
  '-pix_fmt',
  'yuv420p',
  '-g',
  FPS,
];

/** A file that is there already is whole, and keeps its cached features. */
function makeVideo(path: string, options: readonly (string | number)[]): void {
  if (existsSync(path)) return;
  const partial = `${path}.${process.pid}.partial`;
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.map(String), '-f', 'mp4', partial]);
  renameSync(partial, path);
}

/** Cuts a span at 360p, in the shape of the venue's first clip. */
function cutPiece(folder: string, name: string, clip: string, span: Span, size: string): Piece {
  const path = join(folder, name);
  const times = ['-ss', span.startMs / 1000, '-t', lengthOf(span) / 1000];
  const filters = `fps=${FPS},scale=${size},setsar=1`;
  makeVideo(path, [...times, '-i', clip, '-vf', filters, ...ENCODING, '-bf', 0, '-crf', 18]);
  return { name, durationMs: (1000 * Number(probe(path, 'stream=nb_frames'))) / FPS };
}

const probe = (path: string, entries: string): string =>
  execFileSync(
    'ffprobe',
    ['-v', 'error', '-select_streams', 'v:0', '-show_entries', entries, '-of', 'csv=p=0', path],
    { encoding: 'utf8' },
  ).trim();

/** ffmpeg turns a picture upright as it decodes, so its shape is read off a decoded frame. */
function sizeFor(folder: string, clip: string): string {
  const path = join(folder, 'shape.mp4');
  makeVideo(path, ['-i', clip, '-vf', 'scale=-2:360', '-frames:v', 1, ...ENCODING]);
  return probe(path, 'stream=width,height').split(',').slice(0, 2).join(':');
}

/**
 * Joins one venue's clips into a recording of at least `lengthMs`: each rally in turn, and between
 * them its dead spans in a random order. Without `hasPlay` there are only the dead spans.
 */
export function stitch(
  folder: string,
  clips: readonly LabelledClip[],
  lengthMs: number,
  hasPlay: boolean,
): Stitched {
  const size = sizeFor(folder, clips[0]!.path);
  const spansOf = (label: 'live' | 'dead') =>
    clips.flatMap((clip) => clip[label].map((span) => ({ clip, span })));
  const gaps = spansOf('dead').map(({ clip, span }, index) =>
    cutPiece(folder, `dead-${index}.mp4`, clip.path, span, size),
  );
  const points = spansOf('live').map(({ clip, span }, index) => {
    const startMs = Math.max(0, span.startMs - MARGIN_MS.before);
    const shown = { startMs, endMs: span.endMs + MARGIN_MS.after };
    const piece = cutPiece(folder, `live-${index}.mp4`, clip.path, shown, size);
    return { piece, leadMs: span.startMs - startMs, playMs: lengthOf(span), serve: clip.serve };
  });

  const dice = new Dice(1, 'stitch');
  const [pieces, rallies]: [Piece[], TrueRally[]] = [[], []];
  let nowMs = 0;
  const append = (piece: Piece): void => {
    pieces.push(piece);
    nowMs += piece.durationMs;
  };
  const wait = (untilMs: number): void => {
    while (nowMs < untilMs) append(dice.pick(gaps));
  };
  wait(hasPlay ? 1 : lengthMs);
  while (nowMs < lengthMs) {
    const { piece, leadMs, playMs, serve } = points[rallies.length % points.length]!;
    const startMs = Math.round(nowMs + leadMs);
    rallies.push({ startMs, endMs: startMs + Math.round(playMs), serve });
    append(piece);
    wait(nowMs + dice.logNormal(GAP.medianMs, GAP.spread) - MARGIN_MS.after);
  }

  const name = `${hasPlay ? 'match' : 'idle'}-${lengthMs}`;
  const [list, path] = [join(folder, `${name}.txt`), join(folder, `${name}.mp4`)];
  writeFileSync(list, pieces.map((piece) => `file ${piece.name}`).join('\n'));
  makeVideo(path, ['-f', 'concat', '-i', list, '-c', 'copy']);
  return { path, rallies };
}

/** The recording as it would have been filmed in `form`, whose events follow `rallies`. */
export function refilm(path: string, form: FormName, rallies: readonly Span[]): string {
  if (form === 'as-filmed') return path;
  const refilmed = path.replace(/\.mp4$/, `-${form}.mp4`);
  const graph = `[0:v]${FORMS[form](rallies)},setsar=1`;
  makeVideo(refilmed, ['-i', path, '-filter_complex', graph, ...ENCODING, '-crf', 22]);
  return refilmed;
}
