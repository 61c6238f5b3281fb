import type { Size } from '../core/geometry';
import type { Area, CourtSide } from '../core/project';
import { clamp } from '../core/maths';
import { cornersOf, NET_HEIGHT, type Court, type Half } from './court';
import { Dice } from './dice';
import type { Scenario } from './scenario';
import { atHeight, bearing, dot, heading, plus, towards, vector, type Vector } from './vector';

/** A point of the picture. `scale` is the size there of one metre, in the same unit. */
export interface Point {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

export const ASPECT = 16 / 9;
/** The furthest that a hand moves the picture, as a share of its width. */
export const SHAKE_REACH = 0.03;
const NEAREST_M = 0.3;

/** From the simulator's corner, the near half is also the left one, and either name will do. */
export const namesOfSide = (view: Scenario['view'], side: CourtSide): CourtSide[] =>
  view === 'corner' ? [side, side === 'near' ? 'left' : 'right'] : [side];

export class Camera {
  readonly eye: Vector;
  private readonly forward: Vector;
  private readonly right: Vector;
  private readonly up: Vector;
  /** In picture widths. */
  private readonly focal: number;
  private readonly phases: readonly number[];

  constructor(
    private readonly scenario: Scenario,
    court: Court,
  ) {
    const dice = new Dice(scenario.seed, 'camera');
    const { view, cameraHeightM: height, headroomM, neighbour, closeness, aimAlongM } = scenario;
    const back = (dice.between(3.5, 5) + height * 0.9) * (1 - closeness);
    this.eye = {
      end: vector(-court.halfLength - back, dice.within(1.5), height),
      corner: vector(-court.halfLength - back * 0.6, -court.halfWidth - back * 0.5, height),
      side: vector(dice.within(2), -court.halfWidth - 4 + 2.5 * closeness - back * 0.6, height),
    }[view];
    // From an end, only a wide lens that is turned a little takes in the next court.
    const end = neighbour ? 0.68 : 0.9;
    this.focal = { end, corner: 0.8, side: 0.6 }[view] * dice.between(0.9, 1.1);
    const aim = vector(
      (view === 'corner' ? -2 : 0) + aimAlongM,
      dice.within(0.4) + (neighbour ? 1.5 : 0),
    );
    const yaw = bearing(this.eye, aim);
    const toTop = Math.atan2(headroomM - height, Math.hypot(this.eye.x, this.eye.y));
    const pitch = toTop - Math.atan(0.5 / ASPECT / this.focal);
    this.forward = plus(vector(0, 0, Math.sin(pitch)), heading(yaw), Math.cos(pitch));
    this.up = plus(vector(0, 0, Math.cos(pitch)), heading(yaw), -Math.sin(pitch));
    this.right = heading(yaw - Math.PI / 2);
    this.phases = Array.from({ length: 12 }, () => dice.between(0, 2 * Math.PI));
  }

  depthOf(place: Vector): number {
    return dot(place, this.forward) - dot(this.eye, this.forward);
  }

  /** In pixels of a steady picture of `size` with a margin; null for a place behind the lens. */
  project(place: Vector, size: Size, margin = 0): Point | null {
    return this.depthOf(place) < NEAREST_M ? null : this.projectAhead(place, size, margin);
  }

  /** The part of a polygon that is in front of the lens. */
  projectPolygon(corners: readonly Vector[], size: Size): Point[] {
    return corners.flatMap((corner, index) => {
      const next = corners[(index + 1) % corners.length]!;
      const [here, there] = [this.depthOf(corner) - NEAREST_M, this.depthOf(next) - NEAREST_M];
      const kept = here >= 0 ? [corner] : [];
      if (here >= 0 !== there >= 0) kept.push(towards(corner, next, here / (here - there)));
      return kept.map((place) => this.projectAhead(place, size));
    });
  }

  /** How far an unsteady hand has moved the picture, in picture widths: slow sway and tremor. */
  shakeAt(timeS: number): { x: number; y: number } {
    if (!this.scenario.handheld) return { x: 0, y: 0 };
    const sway = (axis: number): number =>
      [0.04, 0.11, 0.31, 0.83, 2.1, 4.7].reduce((sum, hertz, index) => {
        const phase = 2 * Math.PI * hertz * timeS + this.phases[2 * index + axis]!;
        return sum + (Math.sin(phase) * SHAKE_REACH) / 2 ** (index + 1);
      }, 0);
    return { x: sway(0), y: 0.6 * sway(1) };
  }

  nameOf(half: Half): CourtSide {
    if (this.scenario.view === 'side') return half < 0 ? 'left' : 'right';
    return half < 0 ? 'near' : 'far';
  }

  /** The box around a court's lines and the players on them, as a user would draw it. */
  areaOf(court: Court): Area {
    const corners = cornersOf(court);
    const points = [corners, corners.map((corner) => atHeight(corner, NET_HEIGHT))].flatMap(
      (outline) => this.projectPolygon(outline, { width: ASPECT, height: 1 }),
    );
    const xs = points.map(({ x }) => clamp(x / ASPECT, 0, 1));
    const ys = points.map(({ y }) => clamp(y, 0, 1));
    const [x, y] = [Math.min(...xs), Math.min(...ys)];
    return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
  }

  private projectAhead(place: Vector, { width, height }: Size, margin = 0): Point {
    const offset = plus(place, this.eye, -1);
    const scale = (this.focal * width) / dot(offset, this.forward);
    return {
      x: margin + width / 2 + dot(offset, this.right) * scale,
      y: margin + height / 2 - dot(offset, this.up) * scale,
      scale,
    };
  }
}
