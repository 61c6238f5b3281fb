import type { Area } from '../../project';
import { pixelSize } from '../tracking/ball-candidates';
import { framesIn, type Footage, type Stretch } from '../footage';
import { clamp, movingMean, quantile } from '../../maths';
import { mapSliced, type Sliced } from '../../slices';
import { column, joined, type Series } from '../network';
import { findMainCourt, isPlayedOver } from '../tracking/main-court';
import { tracksOf } from '../tracking/tracks';
import { ballFeatures, columnOf, type BallFeature } from './ball-features';

/** A stretch with `BALL_FEATURES` for each of its frames. */
export interface MeasuredStretch {
  readonly stretch: Stretch;
  readonly ball: Series;
}

export const featureOf = ({ ball }: MeasuredStretch, name: BallFeature): Float32Array =>
  column(ball, columnOf(name));

/** From 0 to 1: whether the ball rises or drops by more than lamps and heads ever seem to. */
export const flyingOf = (part: MeasuredStretch): Float32Array =>
  featureOf(part, 'riseInRadii').map((rise) => clamp(4 * rise - 0.7, 0, 1));

/** Visibility is read off the best fiftieth of the recording, in windows of a short rally. */
const BEST = { share: 0.98, reach: framesIn(3) };
/** In pixels a second squared: the fall of a ball over a court that fills the picture. */
const USUAL_FALL = 260;

/** Measures every stretch against the one main court that they share. */
export function* measureBall(
  { stretches, aspect }: Footage,
  area: Area | null,
): Sliced<MeasuredStretch[]> {
  const everyTrack = yield* mapSliced(stretches, ({ flights }) => tracksOf(flights, aspect));
  const tracks = everyTrack.map((own) => own.filter((track) => !area || isPlayedOver(area, track)));
  const court = yield* findMainCourt(tracks.flat(), area, aspect);
  const measured = yield* mapSliced(stretches, function* (stretch, index) {
    return {
      stretch,
      ball: yield* ballFeatures(tracks[index]!, stretch.frameCount, court, aspect),
    };
  });

  const inAir = joined(measured.map((part) => movingMean(featureOf(part, 'inAir'), BEST.reach)));
  const ofRecording: readonly (readonly [BallFeature, number])[] = [
    ['courtBreadth', 2 * court.breadth - 1],
    ['courtTrust', 2 * court.trust - 1],
    ['courtScale', clamp(Math.log((court.gravity * pixelSize(aspect).height) / USUAL_FALL), -2, 2)],
    ['visibility', 3 * quantile(inAir, BEST.share) - 1.5],
    ['courtSlant', 2 * court.slant],
  ];
  for (const { stretch, ball } of measured) {
    yield;
    movingMean(stretch.panning, 1).forEach((speed, frame) => {
      ball.values[frame * ball.width + columnOf('panning')] = clamp(3 * speed - 0.5, 0, 1.5);
    });
    for (const [name, value] of ofRecording) {
      for (let at = columnOf(name); at < ball.values.length; at += ball.width) {
        ball.values[at] = value;
      }
      yield;
    }
  }
  return measured;
}
