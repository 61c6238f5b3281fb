import { cornersOf, NET_HEIGHT, placeIn, refereeStand, type Court } from '../court';
import type { Scenario } from '../scenario';
import { atHeight, plus, vector, type Vector } from '../vector';
import { shade } from './colour';
import type { Easel } from './easel';
import type { Palette } from './palette';

const LINE_WIDTH = 0.07;
const MESH_WIDTH = 0.004;
const MESH = 0x16161a;
const TAPE = 0xfafaf6;

export function paintLines(
  easel: Easel,
  court: Court,
  scenario: Scenario,
  { line }: Palette,
): void {
  const corners = cornersOf(court);
  corners.forEach((corner, i) => easel.marking(corner, corners[(i + 1) % 4]!, LINE_WIDTH, line));
  if (scenario.venue !== 'hall') return;
  for (const depth of [-1 / 3, 0, 1 / 3]) {
    const at = (across: number): Vector => placeIn(court, 1, depth, across);
    easel.marking(at(-1), at(1), LINE_WIDTH, line);
    for (let dash = 1.05; depth !== 0 && dash < 1.4; dash += 0.08) {
      for (const side of [-1, 1])
        easel.marking(at(side * dash), at(side * (dash + 0.04)), LINE_WIDTH, line);
    }
  }
}

/** The net with its posts and antennas, and the referee's stand. */
export function paintNet(easel: Easel, court: Court, scenario: Scenario, { trim }: Palette): void {
  const at = (y: number, z: number): Vector => vector(0, court.centreY + y, z);
  const [edge, post, foot] = [court.halfWidth + 0.35, court.halfWidth + 0.7, NET_HEIGHT - 1];
  if (scenario.referee && scenario.activity !== 'empty') {
    const stand = refereeStand(court);
    for (const corner of [
      vector(-0.3, 0.3),
      vector(0.3, 0.3),
      vector(0.3, -0.3),
      vector(-0.3, -0.3),
    ]) {
      easel.line(atHeight(plus(stand, corner, 1.3), 0), plus(stand, corner), 0.05, 0x50545c);
    }
    easel.panel(
      plus(stand, vector(-0.35, -0.35)),
      vector(0.7, 0),
      vector(0, 0.7),
      shade(trim, 0.7),
    );
  }
  for (let y = -edge; y <= edge; y += 0.12)
    easel.line(at(y, foot), at(y, NET_HEIGHT), MESH_WIDTH, MESH);
  for (let z = foot; z < NET_HEIGHT; z += 0.125)
    easel.line(at(-edge, z), at(edge, z), MESH_WIDTH, MESH);
  easel.line(at(-edge, foot), at(edge, foot), 0.04, TAPE);
  easel.line(at(-edge, NET_HEIGHT - 0.035), at(edge, NET_HEIGHT - 0.035), 0.07, TAPE);
  for (const side of [1, -1]) {
    for (const z of [foot, NET_HEIGHT - 0.03])
      easel.line(at(side * edge, z), at(side * post, z), 0.015, TAPE);
    for (let band = 0; band < 9; band++) {
      const [y, z] = [side * court.halfWidth, foot + band * 0.2];
      easel.line(at(y, z), at(y, z + 0.2), 0.03, band > 4 && band % 2 === 0 ? 0xd02828 : TAPE);
    }
    easel.line(at(side * post, 0), at(side * post, NET_HEIGHT + 0.15), 0.08, 0xb8bcc2);
    easel.line(at(side * post, 0), at(side * post, 1.8), 0.2, trim);
  }
}
