import { describe, expect, it } from 'vitest';
import { lengthOf } from '../core/span';
import { BALL_RADIUS, NET_HEIGHT } from './court';
import { simulateMatch, type SimulatedMatch } from './match';
import { createScenario } from './scenario';
import { ballsInPicture, peopleInPicture } from './scene';

const matches = Array.from({ length: 12 }, (_, seed) => simulateMatch(createScenario(seed)));
const rallies = matches.flatMap(({ truth }) => truth.rallies);

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1]!;
const pairs = <T>(items: readonly T[]) =>
  items.slice(1).map((item, n) => [items[n]!, item] as const);
const timesIn = (startMs: number, endMs: number, stepMs: number) =>
  Array.from({ length: (endMs - startMs) / stepMs }, (_, n) => startMs + n * stepMs);
const ballOf = (match: SimulatedMatch, timeMs: number) =>
  match.games[0]!.balls[0]!.at(timeMs / 1000)!;

describe('simulated matches', () => {
  it('play the same from any camera, and differently from another seed', () => {
    const play = (seed: number, view: 'end' | 'side') =>
      simulateMatch(createScenario(seed, { view, durationMs: 200_000 })).truth.rallies;
    const fromSide = play(3, 'end').map((rally) => ({
      ...rally,
      serveSide: rally.serveSide === 'near' ? 'left' : 'right',
      winnerSide: rally.winnerSide === 'near' ? 'left' : 'right',
    }));
    expect(play(3, 'side')).toEqual(fromSide);
    expect(play(4, 'side')).not.toEqual(fromSide);
  });

  it('have rallies and gaps as long as real ones, with aces and faults among them', () => {
    const gaps = matches.flatMap(({ truth }) =>
      pairs(truth.rallies).map(([a, b]) => b.startMs - a.endMs),
    );
    const played = rallies.filter(({ kind }) => kind === 'played');
    expect(Math.abs(median(played.map(lengthOf)) - 10_400)).toBeLessThan(1000);
    expect(Math.abs(median(gaps) - 15_000)).toBeLessThan(1500);
    expect(Math.min(...gaps)).toBeGreaterThan(4000);
    for (const kind of ['ace', 'fault']) {
      const short = rallies.filter((rally) => rally.kind === kind);
      expect(short.length / rallies.length).toBeGreaterThan(0.04);
      expect(short.every(({ server, winner }) => (server === winner) === (kind === 'ace'))).toBe(
        true,
      );
    }
  });

  it('give the serve to the winner, also across a change of ends', () => {
    const { truth } = simulateMatch(createScenario(5, { view: 'side', switchEvery: 7 }));
    expect(truth.rallies.length).toBeGreaterThan(14);
    pairs(truth.rallies).forEach(([before, rally], n) => {
      expect(rally.server).toBe(before.winner);
      expect(rally.serveSide === before.winnerSide).toBe((n + 1) % 7 !== 0);
    });
  });

  it('move the ball from the server to the floor without a jump, and over the net', () => {
    const match = simulateMatch(createScenario(6, { view: 'side', warmUpMs: 0 }));
    const [ball, { durationMs }] = [(timeMs: number) => ballOf(match, timeMs), match.truth];
    const steps = pairs(timesIn(0, durationMs, 20).map(ball));
    expect(
      Math.max(...steps.map(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z))),
    ).toBeLessThan(0.6);
    for (const { startMs, endMs, serveSide } of match.truth.rallies) {
      expect(ballsInPicture(match, startMs)[0]!.x < 0.5).toBe(serveSide === 'left');
      expect(ball(endMs).z).toBeCloseTo(BALL_RADIUS, 1);
      const crossings = pairs(timesIn(startMs, endMs, 20).map(ball)).filter(
        ([a, b]) => a.x * b.x < 0,
      );
      expect(crossings.filter(([a]) => a.z < NET_HEIGHT)).toEqual([]);
    }
  });

  it('keep players still before a serve and moving in play', () => {
    const paces = (offsetMs: number) =>
      matches.flatMap(({ truth, games: [game] }) =>
        truth.rallies
          .filter(({ kind }) => kind === 'played')
          .map(({ startMs }) =>
            game!.actors.map((actor) => actor.at((startMs + offsetMs) / 1000).speed),
          )
          .map((speeds) => speeds.reduce((sum, speed) => sum + speed) / speeds.length),
      );
    expect(median(paces(-300))).toBeLessThan(0.1);
    expect(median(paces(3000))).toBeGreaterThan(0.5);
  });

  it('hold no rally while people warm up or only walk, or on an empty court', () => {
    const quiet = { durationMs: 60_000, neighbour: false, crossingsPerMinute: 0, referee: false };
    const seen = (overrides: Parameters<typeof createScenario>[1]) => {
      const match = simulateMatch(createScenario(7, { ...quiet, venue: 'hall', ...overrides }));
      const [balls, people] = [ballsInPicture(match, 30_000), peopleInPicture(match, 30_000)];
      return [match.truth.rallies.length, balls.length, people.length];
    };
    expect(seen({ warmUpMs: 60_000 })).toEqual([0, 6, 12]);
    expect(seen({ activity: 'walking' })).toEqual([0, 0, 12]);
    expect(seen({ activity: 'empty' })).toEqual([0, 0, 0]);
  });
});
