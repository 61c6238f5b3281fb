import type { DeckEvents } from '../../src/app/player/deck';
import { FrameIndex } from '../../src/app/player/frame-index';
import { Player, type Side } from '../../src/app/player/player';
import type { SourceFile, Sources } from '../../src/core/source';
import { contains, type Span } from '../../src/core/span';
import type { MediaEngine } from '../../src/media/engine';
import { sourceFile } from './projects';

const SEEK_MS = 120;
const STARTUP_MS = 70;
export const NTSC = Array.from({ length: 300 }, (_, n) => Math.floor((n * 1001) / 30));

export const fileOf = (uri: string): SourceFile =>
  sourceFile({ uri, durationMs: 10_010, fps: 29.97 });

/** A player on decks that take a while to seek and to start, with a record of every frame that it shows. */
export function rig(
  sources: Sources,
  spans?: Span[],
  frames = NTSC,
  make?: (engine: Pick<MediaEngine, 'frameTimes'>) => Player,
) {
  const frameTimes = async (_uri: string, span: Span) => frames.filter((t) => contains(span, t));
  const player =
    make?.({ frameTimes }) ?? new Player(sources, new FrameIndex(sources, { frameTimes }), spans);
  const showing: (number | undefined)[] = [];
  const seen: { frame: number; at: number }[] = [];
  const note = () => {
    const frame = showing[player.store.getState().shown ?? -1];
    if (frame !== undefined && frame !== seen.at(-1)?.frame) seen.push({ frame, at: Date.now() });
  };

  const deckFor = (side: Side, file: SourceFile) => (events: DeckEvents) => {
    let index = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let running = false;
    const show = (next: number) => {
      index = next;
      showing[side] = frames[index]! + sources.indexOf(file) * file.durationMs;
      note();
    };
    const run = (afterMs = 0) => {
      timer = setTimeout(() => {
        if (index + 1 === frames.length) return events.onEnded();
        show(index + 1);
        run();
        events.onTime(frames[index]!);
      }, afterMs + 33);
    };
    const pause = () => {
      if (running) clearTimeout(timer);
      running = false;
    };
    return {
      seek(timeMs: number) {
        clearTimeout(timer);
        timer = setTimeout(() => {
          // Between two frames' times it shows the later one, as real players may.
          show(frames.findIndex((time, n) => time >= timeMs || n === frames.length - 1));
          events.onSettled();
        }, SEEK_MS);
      },
      play() {
        if (!running) run(STARTUP_MS);
        running = true;
      },
      pause,
      setScrubbing() {},
      disconnect: () => clearTimeout(timer),
    };
  };

  const mounted: ({ file: SourceFile; unmount: () => void } | undefined)[] = [];
  const mount = () => {
    for (const side of [0, 1] as const) {
      const file = player.store.getState().files[side];
      if (!file || file === mounted[side]?.file) continue;
      const old = mounted[side];
      mounted[side] = { file, unmount: () => {} };
      old?.unmount();
      mounted[side].unmount = player.connect(side, file, deckFor(side, file));
    }
  };
  player.store.subscribe(() => {
    note();
    setTimeout(mount);
  });
  mount();
  return { player, seen, frames: () => seen.map(({ frame }) => frame) };
}
