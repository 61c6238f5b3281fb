import { Dice } from './dice';

/** Everything that decides a simulated recording. The same scenario gives the same recording. */
export interface Scenario {
  readonly seed: number;
  readonly durationMs: number;
  /** A match, people walking about without a ball, or nobody at all. */
  readonly activity: 'match' | 'walking' | 'empty';
  /** Six a side in a hall, four on grass, two on sand. */
  readonly venue: 'hall' | 'sand' | 'grass';
  /** Chooses the colours of the venue, the teams and the ball. 0 is a maple gym. */
  readonly look: number;
  readonly view: 'end' | 'corner' | 'side';
  /** About 1.5 for a tripod on the floor, 3 to 6 from the stands. */
  readonly cameraHeightM: number;
  /** How high above the net's foot the picture reaches. Passes rise to about 5 m. */
  readonly headroomM: number;
  /** From 0 when the camera takes in the whole court, to 1 when it stands at the lines. */
  readonly closeness: number;
  /** How far along the court the camera is aimed from the net, as when it follows one team. */
  readonly aimAlongM: number;
  readonly handheld: boolean;
  /** The standard deviation of the sensor's noise, in luma levels. */
  readonly noise: number;
  /** How long the shutter is open, which sets the ball's blur. */
  readonly exposureMs: number;
  readonly sound: boolean;
  readonly referee: boolean;
  readonly crowd: boolean;
  /** A second court in view, with a match and a referee of its own. */
  readonly neighbour: boolean;
  readonly warmUpMs: number;
  readonly rallyMedianMs: number;
  readonly gapMedianMs: number;
  /** The share of serves that are aces or faults, half of each. */
  readonly shortRallyShare: number;
  /** From 0 for drilled teams to 1 for beginners: lobbed serves, shanked passes, free balls. */
  readonly scrappiness: number;
  /** From 0 when a dead ball goes straight to the server, to 1 when people often toy with it. */
  readonly playfulness: number;
  /** How well a dead ball bounces, against the usual for its floor. */
  readonly bounciness: number;
  /** The share of gaps that hold a time-out. */
  readonly timeOutShare: number;
  /** The teams change ends after this many rallies; null for never. */
  readonly switchEvery: number | null;
  /** People who walk between the camera and the court. */
  readonly crossingsPerMinute: number;
}

/** A varied ten-minute match drawn from `seed`. Overriding one field changes no other. */
export function createScenario(seed: number, overrides: Partial<Scenario> = {}): Scenario {
  const dice = new Dice(seed, 'scenario');
  const either = (probability: number, value: number, otherwise: number): number =>
    dice.chance(probability) ? value : otherwise;
  return {
    seed,
    durationMs: 600_000,
    activity: 'match',
    venue: dice.pick(['hall', 'hall', 'hall', 'sand', 'sand', 'grass']),
    look: Math.floor(dice.between(0, 1000)),
    view: dice.pick(['end', 'end', 'corner', 'side']),
    cameraHeightM: either(0.5, dice.between(1.2, 1.9), dice.between(2.8, 5.5)),
    headroomM: either(0.3, dice.between(3.6, 5), dice.between(5, 8)),
    closeness: 0,
    aimAlongM: 0,
    handheld: dice.chance(0.25),
    noise: dice.between(0.5, 3),
    exposureMs: dice.pick([4, 8, 10, 17, 20]),
    sound: dice.chance(0.85),
    referee: dice.chance(0.65),
    crowd: dice.chance(0.6),
    neighbour: dice.chance(0.3),
    warmUpMs: either(0.3, Math.round(dice.between(30_000, 90_000)), 0),
    rallyMedianMs: 10_400,
    gapMedianMs: 15_000,
    shortRallyShare: 0.18,
    scrappiness: 0,
    playfulness: 0,
    bounciness: 1,
    timeOutShare: 0.05,
    switchEvery: null,
    crossingsPerMinute: either(0.5, dice.between(0.2, 1), 0),
    ...overrides,
  };
}

/** The match that a newcomer tries first: a club game in a maple gym, seen from the stands. */
export const SAMPLE_SCENARIO: Scenario = createScenario(540, {
  durationMs: 115_000,
  venue: 'hall',
  look: 0,
  view: 'end',
  cameraHeightM: 5.2,
  headroomM: 6.2,
  handheld: false,
  noise: 0,
  exposureMs: 8,
  sound: true,
  referee: true,
  crowd: true,
  neighbour: false,
  warmUpMs: 0,
  rallyMedianMs: 8000,
  gapMedianMs: 13_000,
  timeOutShare: 0,
  crossingsPerMinute: 0,
});
