import type { Area } from '../project';
import { weightedQuantile } from './maths';
import { airtimeOf, EARTH_GRAVITY, USUAL_GRAVITY, type Thread } from './threads';
import type { Flight } from './tracker';

/** Where the game that matters is played, measured from its own flights. */
export interface MainCourt {
  /** Its middle, as a share of the picture's width. */
  readonly x: number;
  /** The height in the picture that passes usually peak at, as a share from the top. */
  readonly peakY: number;
  /** A flight's usual fall there, in picture heights a second squared. */
  readonly gravity: number;
}

/** Enough to find the busiest place, and few enough to compare each with each. */
const MOST_THREADS = 200;
/** How far a drawn area is widened, since serves and rescues happen outside the lines. */
const AREA_MARGIN = 0.06;

const bell = (distance: number): number => Math.exp(-0.5 * distance * distance);

/** Whether a place is in the area or above it, where its ball flies. */
export const isOver = (area: Area, x: number, y: number): boolean =>
  x >= area.x - AREA_MARGIN &&
  x <= area.x + area.width + AREA_MARGIN &&
  y <= area.y + area.height + AREA_MARGIN;

/** Whether most of a thread is played over the area. */
export function isPlayedOver(area: Area, { flights }: Thread): boolean {
  let lead = 0;
  for (const { x, y } of flights)
    x.forEach((at, step) => (lead += isOver(area, at, y[step]!) ? 1 : -1));
  return lead >= 0;
}

/**
 * From 0 to 1: how well a thread's distance and sideways place fit a court. A whole rally centres
 * on its net, whereas a single flight may be anywhere on the court, and so says less.
 */
export function belonging(thread: Thread, court: Omit<MainCourt, 'peakY'>, aspect: number): number {
  const looseness = 1 / (1 + thread.airtime / 2);
  const metresAside = ((thread.x - court.x) * aspect * EARTH_GRAVITY) / court.gravity;
  const nearness = thread.airtime > 0 ? Math.log(thread.gravity / court.gravity) : 0;
  return bell(metresAside / (3.5 + 5 * looseness)) * bell(nearness / (0.3 + 0.6 * looseness));
}

/** People aim the camera at their own game, and stand closer to it than to any other. */
function prominence(thread: Thread, area: Area | null): number {
  if (!area)
    return thread.airtime * bell((thread.x - 0.5) / 0.2) * Math.min(thread.gravity, 2) ** 2;
  const lowest = weightedQuantile(
    thread.flights.map((flight) => ({ value: Math.max(...flight.y), weight: airtimeOf(flight) })),
    0.75,
  );
  const aside = (thread.x - area.x - area.width / 2) / (0.3 * area.width + 0.02);
  const above = Math.max(0, area.y - lowest) / 0.1;
  return thread.airtime * bell(aside) * bell(above) * Math.min(thread.gravity, 2) ** 2;
}

/** The busiest prominent place, within `area` if the user drew one. */
export function findMainCourt(
  threads: readonly Thread[],
  area: Area | null,
  aspect: number,
): MainCourt {
  const longest = threads
    .filter(({ airtime }) => airtime > 0)
    .sort((a, b) => b.airtime - a.airtime)
    .slice(0, MOST_THREADS);
  const votes = longest.map((thread) => prominence(thread, area) * Math.min(thread.airtime, 4));
  let [heart, most]: [Thread | null, number] = [null, 0];
  for (const place of longest) {
    const support = longest.reduce(
      (sum, thread, index) => sum + votes[index]! * belonging(thread, place, aspect),
      0,
    );
    if (support > most) [heart, most] = [place, support];
  }
  if (!heart) return { x: 0.5, peakY: 0.25, gravity: USUAL_GRAVITY };

  const members = longest.flatMap((thread) => {
    const share = belonging(thread, heart, aspect) * Math.min(thread.airtime, 4);
    return thread.flights.map((flight) => ({ flight, thread, weight: share * airtimeOf(flight) }));
  });
  const usual = (valueOf: (flight: Flight, thread: Thread) => number): number =>
    weightedQuantile(
      members.map(({ flight, thread, weight }) => ({ value: valueOf(flight, thread), weight })),
      0.5,
    );
  return {
    x: usual((_, thread) => thread.x),
    peakY: usual((flight) => Math.min(...flight.y)),
    gravity: usual((flight) => flight.gravity),
  };
}
