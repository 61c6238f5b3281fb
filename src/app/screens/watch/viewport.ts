import { createStore } from 'zustand/vanilla';
import type { Box, Size } from '../../../core/geometry';
import { clamp } from '../../../core/maths';
import type { Point } from '../../../core/project';

export const MAX_ZOOM = 6;
/** What a double tap or the Zoom button leads to. */
const CLOSE_UP = 2;

export interface ViewportState {
  readonly room: Size;
  /** 1 fits the whole picture into the room. */
  readonly zoom: number;
  /** The place in the picture that lies in the middle of the room, in shares of the picture. */
  readonly centre: Point;
}

/** The picture shows no margin on one side while it overflows on the other. */
function keptInside(centre: number, picture: number, room: number): number {
  const half = picture > room ? room / picture / 2 : 0.5;
  return clamp(centre, half, 1 - half);
}

/** Which part of the picture Watch shows. It outlasts the rally, since the camera stays put too. */
export class Viewport {
  readonly store = createStore<ViewportState>(() => ({
    room: { width: 0, height: 0 },
    zoom: 1,
    centre: { x: 0.5, y: 0.5 },
  }));

  constructor(private readonly aspect: number) {}

  get zoom(): number {
    return this.store.getState().zoom;
  }

  /** Where the whole picture lies, in the room's points. */
  get picture(): Box {
    const { room, zoom, centre } = this.store.getState();
    const { width, height } = this.sizeIn(room, zoom);
    const [x, y] = [room.width / 2 - centre.x * width, room.height / 2 - centre.y * height];
    return { x, y, width, height };
  }

  sizeIn(room: Size, zoom = 1): Size {
    const height = zoom * Math.min(room.height, room.width / this.aspect);
    return { width: height * this.aspect, height };
  }

  /** The place in the picture under a place in the room; null beside the picture. */
  pointAt(at: Point): Point | null {
    const { picture } = this;
    const [x, y] = [(at.x - picture.x) / picture.width, (at.y - picture.y) / picture.height];
    return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
  }

  resize({ width, height }: Size): void {
    // A screen that is out of sight reports no size.
    if (width && height) this.change({ room: { width, height } });
  }

  /** Moves the picture, as a finger would, as far as it can go. */
  panBy(x: number, y: number): void {
    const { centre } = this.store.getState();
    const { width, height } = this.picture;
    if (width) this.change({ centre: { x: centre.x - x / width, y: centre.y - y / height } });
  }

  /** Whether the picture can be moved to the right (1) or to the left (-1). */
  canPan(direction: number): boolean {
    const { x, width } = this.picture;
    return (direction > 0 ? -x : x + width - this.store.getState().room.width) > 0.5;
  }

  /** What lies at `about` in the room stays there. */
  zoomBy(factor: number, about?: Point): void {
    const { room, centre, zoom: before } = this.store.getState();
    const { width, height } = this.picture;
    if (!width) return;
    const zoom = clamp(before * factor, 1, MAX_ZOOM);
    const pull = 1 - before / zoom;
    const x = centre.x + (about ? (pull * (about.x - room.width / 2)) / width : 0);
    const y = centre.y + (about ? (pull * (about.y - room.height / 2)) / height : 0);
    this.change({ zoom, centre: { x, y } });
  }

  toggleZoom(about?: Point): void {
    this.zoomBy(this.zoom > 1 ? 0 : CLOSE_UP, about);
  }

  private change(change: Partial<ViewportState>): void {
    const { room, zoom, centre } = { ...this.store.getState(), ...change };
    const { width, height } = this.sizeIn(room, zoom);
    const x = keptInside(centre.x, width, room.width);
    const y = keptInside(centre.y, height, room.height);
    this.store.setState({ room, zoom, centre: { x, y } });
  }
}
