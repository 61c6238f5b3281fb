import type { Size } from '../../geometry';
import type { Project } from '../../project';
import { standingsOf } from '../../score/board';
import type { Standing } from '../../score/standing';
import type { Span } from '../../span';
import type { Corner } from '../options';
import type { Title } from '../title';
import { layOutCaption, type Caption } from './caption';
import { layOutCard } from './card';
import { layOutBoard, type BoardTeams } from './scoreboard';
import type { Drawing, Measure } from './shapes';
import { layOutSpotlight, type Circle } from './spotlight';

/** What an overlay shows. Preview and every engine draw a new kind once `layOut` knows it. */
export type Graphic =
  | ({
      readonly kind: 'scoreboard';
      readonly standing: Standing;
      readonly corner: Corner;
    } & BoardTeams)
  | ({ readonly kind: 'caption' } & Caption)
  | ({ readonly kind: 'spotlight' } & Circle)
  | { readonly kind: 'card'; readonly title: Title };

/** A graphic, and when it lies over the video. */
export interface Overlay extends Span {
  readonly graphic: Graphic;
}

export function layOut(graphic: Graphic, picture: Size, measure: Measure): Drawing {
  switch (graphic.kind) {
    case 'scoreboard': {
      const { box, shapesOf } = layOutBoard(picture, graphic, measure, graphic.corner);
      return { box, shapes: shapesOf(graphic.standing) };
    }
    case 'caption':
      return layOutCaption(graphic, picture, measure);
    case 'spotlight':
      return layOutSpotlight(graphic, picture);
    case 'card':
      return layOutCard(graphic.title, picture, measure);
  }
}

/** Each state of a project's scoreboard, on the match's clock. */
export function scoreboardsOf(project: Project, corner: Corner = 'topLeft'): Overlay[] {
  const { teams, colours } = project.score;
  return standingsOf(project).map(({ fromMs, standing }, n, all) => ({
    startMs: fromMs,
    endMs: all[n + 1]?.fromMs ?? Infinity,
    graphic: { kind: 'scoreboard', teams, colours, standing, corner },
  }));
}
