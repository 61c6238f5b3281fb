import { describe, expect, it } from 'vitest';
import { holdsForEditedProjects } from '../../../test/support/projects';
import { projectSchema } from '../project';
import { intersect, lengthOf, overlaps, subtract, totalLength, union } from '../span';
import { isInReel, MIN_CLIP_MS, rawSpan } from './clip';
import { makeCut } from './cut';
import { playableSpans } from './range';

describe('after any run of edits', () => {
  it('segments are ordered, disjoint, inside the game range and outside every ignored range', () => {
    holdsForEditedProjects((project) => {
      const { segments, durationMs } = makeCut(project);
      let previousEnd = project.gameStartMs - 1;
      for (const segment of segments) {
        expect(segment.startMs).toBeGreaterThan(previousEnd);
        expect(segment.endMs).toBeGreaterThan(segment.startMs);
        expect(project.ignored.filter((range) => overlaps(range, segment))).toEqual([]);
        previousEnd = segment.endMs;
      }
      expect(previousEnd).toBeLessThanOrEqual(project.gameEndMs);
      expect(durationMs).toBe(totalLength(segments));
    });
  });

  it('the reel holds every playable moment of every clip that is in it', () => {
    holdsForEditedProjects((project) => {
      const { segments } = makeCut(project);
      const wanted = project.clips
        .filter((clip) => isInReel(project, clip))
        .flatMap((clip) =>
          playableSpans(project).flatMap((s) => intersect(s, rawSpan(clip)) ?? []),
        );
      expect(wanted.flatMap((span) => subtract(span, segments))).toEqual([]);
    });
  });

  it('the reel holds nothing that the user took out, but for what another clip covers', () => {
    holdsForEditedProjects((project) => {
      const covered = union(project.clips.filter((clip) => isInReel(project, clip)).map(rawSpan));
      const takenOut = project.clips
        .filter((clip) => (clip.reviewed || clip.kept) && !isInReel(project, clip))
        .flatMap((clip) => subtract(rawSpan(clip), covered));
      for (const segment of makeCut(project).segments) {
        expect(takenOut.filter((span) => overlaps(span, segment))).toEqual([]);
      }
    });
  });

  it('the project is valid, and its clips are in order, distinct and a second long', () => {
    holdsForEditedProjects((project) => {
      const { clips } = projectSchema.parse(project);
      const starts = clips.map((clip) => clip.rawStartMs);
      expect(starts).toEqual([...starts].sort((a, b) => a - b));
      expect(new Set(clips.map((clip) => clip.id)).size).toBe(clips.length);
      expect(clips.filter((clip) => lengthOf(rawSpan(clip)) < MIN_CLIP_MS)).toEqual([]);
    });
  });
});
