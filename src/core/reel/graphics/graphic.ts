import type { Size } from '../../geometry';
import type { Project } from '../../project';
import { standingsOf } from '../../score/board';
import type { Standing } from '../../score/standing';
import type { Span } from '../../span';
import { layOutBoard, type BoardTeams } from './scoreboard';
import type { Drawing, Measure } from './shapes';
import { layOutCaption, layOutCard } from './text';

/** What an overlay shows. Preview and every engine draw a new kind once `layOut` knows it. */
export type Graphic =
  | ({ readonly kind: 'scoreboard'; readonly standing: Standing } & BoardTeams)
  | { readonly kind: 'caption'; readonly text: string }
  | { readonly kind: 'card'; readonly lines: readonly string[] };

/** A graphic, and when it lies over the video. */
export interface Overlay extends Span {
  readonly graphic: Graphic;
}

export function layOut(graphic: Graphic, picture: Size, measure: Measure): Drawing {
  switch (graphic.kind) {
    case 'scoreboard': {
      const { box, shapesOf } = layOutBoard(picture, graphic, measure);
      return { box, shapes: shapesOf(graphic.standing) };
    }
    case 'caption':
      return layOutCaption(graphic.text, picture, measure);
    case 'card':
      return layOutCard(graphic.lines, picture, measure);
  }
}

/** Each state of a project's scoreboard, on the match's clock. */
export function scoreboardsOf(project: Project): Overlay[] {
  const { teams, colours } = project.score;
  return standingsOf(project).map(({ fromMs, standing }, n, all) => ({
    startMs: fromMs,
    endMs: all[n + 1]?.fromMs ?? Infinity,
    graphic: { kind: 'scoreboard', teams, colours, standing },
  }));
}
