import type { Project } from '../project';
import type { ReelPlan } from '../reel/plan';
import { byName, firstFrameOf, framesIn, frameTimeline, type Locate } from './frame-timeline';

/** XML cannot hold control characters or half a surrogate pair, even escaped. */
const escape = (value: string | number): string =>
  String(value)
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);

function element(
  name: string,
  attributes: Record<string, string | number>,
  ...children: string[]
): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escape(value)}"`);
  const open = `<${name}${pairs.join('')}`;
  if (!children.length) return `${open}/>`;
  return `${open}>\n  ${children.join('\n').replace(/\n/g, '\n  ')}\n</${name}>`;
}

/**
 * A Final Cut Pro timeline whose clips point at the original recording. It is version 1.8, the
 * last with `src` on the asset, which is where OpenTimelineIO's reader looks for it.
 */
export function writeFcpxml(project: Project, plan: ReelPlan, locate: Locate = byName): string {
  const { rate, files, clips } = frameTimeline(project, plan);
  const time = (frames: number): string => `${frames * rate.seconds}/${rate.frames}s`;
  const [{ width, height }] = project.sources;
  // Some apps set the drop-frame flag at rates that have no such timecode.
  const canDropFrames = rate.frames % 30_000 === 0;
  const format = 'r1';
  const ids = new Map(files.map((file, index) => [file, `r${index + 2}`]));

  const resources = element(
    'resources',
    {},
    element('format', { id: format, frameDuration: time(1), width, height }),
    ...[...ids].map(([file, id]) =>
      element('asset', {
        id,
        name: file.name,
        src: locate(file),
        start: time(firstFrameOf(file, rate)),
        duration: time(framesIn(file, rate)),
        hasVideo: 1,
        hasAudio: Number(file.hasSound),
        format,
      }),
    ),
  );
  const spine = element(
    'spine',
    {},
    ...clips.map(({ name, file, start, duration, offset, markers }) =>
      element(
        'asset-clip',
        {
          name,
          ref: ids.get(file) ?? '',
          offset: time(offset),
          start: time(start),
          duration: time(duration),
          format,
          ...(file.timecode && {
            tcFormat: file.timecode.dropFrame && canDropFrames ? 'DF' : 'NDF',
          }),
        },
        ...markers.map((marker) =>
          element('marker', {
            start: time(marker.start),
            duration: time(1),
            value: marker.name,
            note: marker.note,
          }),
        ),
      ),
    ),
  );
  const duration = time(clips.reduce((sum, clip) => sum + clip.duration, 0));
  const sequence = element('sequence', { format, duration, tcStart: '0s', tcFormat: 'NDF' }, spine);
  const timeline = element('project', { name: project.name }, sequence);
  const library = element('library', {}, element('event', { name: 'VolleyReel' }, timeline));
  const root = element('fcpxml', { version: '1.8' }, resources, library);
  return `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE fcpxml>\n${root}\n`;
}
