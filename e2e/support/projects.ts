import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createProject, type Clip, type Project } from '../../src/core/project';
import type { SourceFile } from '../../src/core/source';
import { plainClip } from '../../src/core/timeline/edits';
import { gameSpan } from '../../src/core/timeline/range';
import { ffprobe } from '../../test/support/ffmpeg';

export const SAMPLE = 'assets/sample/simulated-match.mp4';

/** A clip as the detector would leave it, with its times in seconds. */
export const detected = (id: string, startS: number, endS: number, rest?: Partial<Clip>): Clip => ({
  ...plainClip(id, { startMs: startS * 1000, endMs: endS * 1000 }),
  origin: 'detected',
  reviewed: false,
  audioScore: 0.9,
  videoScore: 0.9,
  ...rest,
});

function sourceOf(path: string): SourceFile {
  const { streams } = ffprobe(path);
  const video = streams.find((stream) => stream.codec_type === 'video')!;
  const [frames, seconds] = String(video.avg_frame_rate).split('/').map(Number);
  const bytes = readFileSync(path);
  return {
    uri: '',
    name: basename(path),
    durationMs: Math.round(Number(video.duration) * 1000),
    fps: frames! / seconds!,
    width: video.width!,
    height: video.height!,
    hasSound: streams.some((stream) => stream.codec_type === 'audio'),
    size: bytes.length,
    modifiedAt: 0,
    recordedAt: null,
    headHash: createHash('sha256')
      .update(bytes.subarray(0, 2 ** 20))
      .digest('hex'),
  };
}

/** A project in review, of real videos. */
export function projectOf([first, ...rest]: string[], changes: Partial<Project>): Project {
  const sources = [sourceOf(first!), ...rest.map(sourceOf)] as const;
  const project = createProject({ id: 'seed', name: 'Test match', sources, now: 0 });
  return { ...project, analysed: { spans: [gameSpan(project)], court: null }, ...changes };
}
