import type { Project } from '../project';
import type { ReelPlan } from '../reel/plan';
import {
  byName,
  firstFrameOf,
  framesIn,
  frameTimeline,
  type FrameClip,
  type Locate,
  type Marker,
} from './frame-timeline';

/** An OpenTimelineIO timeline whose clips point at the original recording. */
export function writeOtio(project: Project, plan: ReelPlan, locate: Locate = byName): string {
  const { rate, files, clips } = frameTimeline(project, plan);
  const time = (value: number): object => ({
    OTIO_SCHEMA: 'RationalTime.1',
    rate: rate.frames / rate.seconds,
    value,
  });
  const range = (start: number, duration: number): object => ({
    OTIO_SCHEMA: 'TimeRange.1',
    start_time: time(start),
    duration: time(duration),
  });
  const marker = ({ name, note, start }: Marker): object => ({
    OTIO_SCHEMA: 'Marker.2',
    name,
    comment: note,
    color: 'YELLOW',
    marked_range: range(start, 0),
  });
  const item = ({ name, file, start, duration, markers }: FrameClip, kind: string): object => ({
    ...(kind === 'Audio' && !file.hasSound
      ? { OTIO_SCHEMA: 'Gap.1' }
      : {
          OTIO_SCHEMA: 'Clip.1',
          media_reference: {
            OTIO_SCHEMA: 'ExternalReference.1',
            name: file.name,
            target_url: locate(file),
            available_range: range(firstFrameOf(file, rate), framesIn(file, rate)),
          },
        }),
    name,
    source_range: range(start, duration),
    ...(kind === 'Video' && markers.length > 0 && { markers: markers.map(marker) }),
  });

  const kinds = files.some((file) => file.hasSound) ? ['Video', 'Audio'] : ['Video'];
  const timeline = {
    OTIO_SCHEMA: 'Timeline.1',
    name: project.name,
    global_start_time: time(0),
    tracks: {
      OTIO_SCHEMA: 'Stack.1',
      name: 'Tracks',
      children: kinds.map((kind) => ({
        OTIO_SCHEMA: 'Track.1',
        name: kind,
        kind,
        children: clips.map((clip) => item(clip, kind)),
      })),
    },
  };
  return `${JSON.stringify(timeline, null, 2)}\n`;
}
