import { describe, expect, it } from 'vitest';
import { holdsForEditedProjects, projectWith } from '../../../../test/support/projects';
import { NO_FILTER } from '../../../core/filter';
import { ralliesOf } from '../../../core/reel/entries';
import { overlaps, subtract, union } from '../../../core/span';
import { rawSpan } from '../../../core/timeline/clip';
import { playableSpans } from '../../../core/timeline/range';
import { playlistOf } from './playlist';
import { MAX_ZOOM, Viewport } from './viewport';

describe("Watch's playlist", () => {
  it('shares the pause between two rallies whose padding overlaps', () => {
    const entries = playlistOf(projectWith([10, 20], [24, 30]), NO_FILTER);
    expect(entries.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
      [8000, 22_000],
      [22_000, 33_000],
    ]);
  });

  it('shows all the play of every rally once, and nothing that is ignored', () =>
    holdsForEditedProjects((project) => {
      const entries = playlistOf(project, NO_FILTER);
      const footage = entries.flatMap(({ spans }) => spans);
      const playable = playableSpans(project);
      expect(footage.filter((span, n) => span.startMs < (footage[n - 1]?.endMs ?? 0))).toEqual([]);
      expect(footage.flatMap((span) => subtract(span, playable))).toEqual([]);
      const unseen = ralliesOf(project).flatMap((clip) => subtract(rawSpan(clip), union(footage)));
      expect(unseen.filter((span) => playable.some((own) => overlaps(own, span)))).toEqual([]);
      expect(entries.map(({ clip }) => clip)).toEqual(ralliesOf(project));
    }));
});

describe("Watch's zoom", () => {
  const upright = (): Viewport => {
    const viewport = new Viewport(2);
    viewport.resize({ width: 400, height: 500 });
    return viewport;
  };

  it('keeps what is under the fingers there, and knows the margin from the picture', () => {
    const viewport = upright();
    expect(viewport.pointAt({ x: 100, y: 100 })).toBeNull();
    viewport.zoomBy(4, { x: 100, y: 260 });
    expect(viewport.pointAt({ x: 100, y: 260 })).toEqual({ x: 0.25, y: expect.closeTo(0.55) });
  });

  it('stops at the edges, also once the phone is turned', () => {
    const viewport = upright();
    expect([viewport.canPan(-1), viewport.canPan(1)]).toEqual([false, false]);
    viewport.zoomBy(100);
    viewport.panBy(5000, 5000);
    expect(viewport.zoom).toBe(MAX_ZOOM);
    expect([viewport.canPan(-1), viewport.canPan(1)]).toEqual([true, false]);
    viewport.resize({ width: 900, height: 400 });
    expect(viewport.picture.x).toBeCloseTo(0);
    viewport.toggleZoom();
    expect(viewport.picture).toEqual({ x: 50, y: 0, width: 800, height: 400 });
  });
});
