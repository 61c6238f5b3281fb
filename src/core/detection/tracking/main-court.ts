import type { Area } from '../../project';
import { clamp, weightedQuantile } from '../../maths';
import { mapPausing, type Sliced } from '../../slices';
import { airtimeOf, EARTH_GRAVITY, USUAL_GRAVITY, type Track } from './tracks';
import type { Flight } from './tracker';

/** A place on the floor, as far as one camera can tell it. */
interface Place {
  /** As a share of the picture's width. */
  readonly x: number;
  /** A flight's usual fall there, in picture heights a second squared. */
  readonly gravity: number;
}

/** Where the game that matters is played, measured from its own flights. */
export interface MainCourt extends Place {
  /** The height in the picture that passes usually peak at, as a share from the top. */
  readonly peakY: number;
  /** The ball's usual radius, as a share of the picture's width. */
  readonly radius: number;
  /** From 0 when the court is seen from an end, so that play is narrow, to 1 from a side. */
  readonly breadth: number;
  /** From -1 to 1: how much nearer the court is on the right, as it is when seen from a corner. */
  readonly slant: number;
  /** From 0 to 1: whether enough play was seen to rely on these measures. */
  readonly trust: number;
}

const UNKNOWN_COURT: MainCourt = {
  x: 0.5,
  gravity: USUAL_GRAVITY,
  peakY: 0.25,
  radius: 0.005,
  breadth: 0.5,
  slant: 0,
  trust: 0,
};

/** The size of the bins that tracks vote in: sideways, and in the logarithm of their fall. */
const BIN = { x: 0.05, gravity: 0.15 };
/** A track counts by its airtime only up to this, so that one long warm-up is not a match. */
const FULL_AIRTIME = 4;
/** How far a drawn area is widened, since serves and rescues happen outside the lines. */
const AREA_MARGIN = 0.06;

/** The weight of about one rally. */
const TRUSTED_PLAY = 20;

const bell = (distance: number): number => Math.exp(-0.5 * distance * distance);

/** Whether a place is in the area or above it, where its ball flies. */
export const isOver = (area: Area, x: number, y: number): boolean =>
  x >= area.x - AREA_MARGIN &&
  x <= area.x + area.width + AREA_MARGIN &&
  y <= area.y + area.height + AREA_MARGIN;

/** Whether most of a track is played over the area. */
export function isPlayedOver(area: Area, { flights }: Track): boolean {
  let lead = 0;
  for (const { x, y } of flights)
    x.forEach((at, step) => (lead += isOver(area, at, y[step]!) ? 1 : -1));
  return lead >= 0;
}

/**
 * How well a track's sideways place and its distance fit a court, each from 0 to 1. A whole rally
 * centres on its net, whereas a single flight may be anywhere along the court, and so says less.
 */
export function fitOf(
  track: Omit<Track, 'flights'>,
  court: Place,
  breadth: number,
  aspect: number,
): { aside: number; depth: number } {
  const looseness = 1 / (1 + track.airtime / 3);
  const metresAside = ((track.x - court.x) * aspect * EARTH_GRAVITY) / court.gravity;
  const nearness = track.airtime > 0 ? Math.log(track.gravity / court.gravity) : 0;
  return {
    aside: bell(metresAside / (3 + (1.5 + 7 * breadth) * looseness)),
    depth: bell(nearness / (0.25 + (1.1 - 0.8 * breadth) * looseness)),
  };
}

function belonging(track: Omit<Track, 'flights'>, place: Place, aspect: number): number {
  const { aside, depth } = fitOf(track, place, UNKNOWN_COURT.breadth, aspect);
  return aside * depth;
}

/** People aim the camera at their own game, and stand closer to it than to any other. */
function prominence(track: Track, area: Area | null): number {
  if (!area) return track.airtime * bell((track.x - 0.5) / 0.2) * Math.min(track.gravity, 2) ** 2;
  const lowest = weightedQuantile(
    track.flights.map((flight) => ({ value: Math.max(...flight.y), weight: airtimeOf(flight) })),
    0.75,
  );
  const aside = (track.x - area.x - area.width / 2) / (0.3 * area.width + 0.02);
  const above = Math.max(0, area.y - lowest) / 0.1;
  return track.airtime * bell(aside) * bell(above) * Math.min(track.gravity, 2) ** 2;
}

/** How far a track's ball rises, in its own metres. A ball that is only bounced stays low. */
const riseOf = ({ flights, gravity }: Track): number =>
  flights.reduce((most, { y }) => Math.max(most, Math.max(...y) - Math.min(...y)), 0) *
  (EARTH_GRAVITY / gravity);

/** Every track votes, in bins, so that the answer does not depend on the recording's length. */
function* busiestPlace(
  tracks: readonly Track[],
  area: Area | null,
  aspect: number,
): Sliced<Place | null> {
  const bins = new Map<string, Place & { airtime: number; votes: number }>();
  for (const track of tracks) {
    const x = BIN.x * Math.round(track.x / BIN.x);
    const gravity = Math.exp(BIN.gravity * Math.round(Math.log(track.gravity) / BIN.gravity));
    const key = `${x} ${gravity}`;
    const bin = bins.get(key) ?? { x, gravity, airtime: FULL_AIRTIME, votes: 0 };
    bin.votes +=
      prominence(track, area) * Math.min(track.airtime, FULL_AIRTIME) * Math.min(riseOf(track), 3);
    bins.set(key, bin);
    yield;
  }
  let [busiest, most]: [Place | null, number] = [null, 0];
  for (const place of bins.values()) {
    let support = 0;
    for (const bin of bins.values()) support += bin.votes * belonging(bin, place, aspect);
    if (support > most) [busiest, most] = [place, support];
    yield;
  }
  return busiest;
}

/** The busiest prominent place, within `area` if the user drew one. */
export function* findMainCourt(
  tracks: readonly Track[],
  area: Area | null,
  aspect: number,
): Sliced<MainCourt> {
  const flown = tracks.filter(({ airtime }) => airtime > 0);
  const centre = yield* busiestPlace(flown, area, aspect);
  if (!centre) return UNKNOWN_COURT;

  const members = flown.flatMap((track) => {
    const share = belonging(track, centre, aspect) * Math.min(track.airtime, FULL_AIRTIME);
    return track.flights.map((flight) => ({ flight, track, weight: share * airtimeOf(flight) }));
  });
  function* usual(valueOf: (flight: Flight, track: Track) => number): Sliced<number> {
    const values = yield* mapPausing(members, ({ flight, track, weight }) => ({
      value: valueOf(flight, track),
      weight,
    }));
    return weightedQuantile(values, 0.5);
  }
  const x = yield* usual((_, track) => track.x);
  const gravity = yield* usual((flight) => flight.gravity);
  const reach = yield* usual((flight) => Math.max(...flight.x.map((at) => Math.abs(at - x))));
  const reachMetres = (reach * aspect * EARTH_GRAVITY) / gravity;
  const play = members.reduce((sum, { weight }) => sum + weight, 0);
  const trust = play / (play + TRUSTED_PLAY);
  const lean = members.reduce((sum, { flight, weight }) => {
    const isRight = flight.x[flight.x.length >> 1]! > x;
    return sum + (isRight === flight.gravity > gravity ? weight : -weight);
  }, 0);
  const aimX = area ? area.x + area.width / 2 : 0.5;
  return {
    x: aimX + Math.sqrt(trust) * (x - aimX),
    gravity,
    peakY: yield* usual((flight) => Math.min(...flight.y)),
    radius: yield* usual((flight) => flight.radius),
    breadth: 0.5 + trust * (clamp((reachMetres - 2) / 3, 0, 1) - 0.5),
    slant: trust * (lean / play),
    trust,
  };
}
