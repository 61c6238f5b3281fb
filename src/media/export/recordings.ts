import type { ReelItem } from '../../core/reel/items';
import { byStart, type Span } from '../../core/span';
import { bytesOf } from '../bytes';
import type { Host } from '../recording/host';
import { openRecording } from '../recording/open/open';
import type { Period, Recording } from '../recording/recording';
import { correctRange } from './true-range';

/** Items of one file that begin within this time share a reading of its index. */
const STRETCH_MS = 15 * 60_000;
/** Decoders read a little before and after what is wanted of them. */
const MARGIN_MS = 5000;
/** The picture and the sound are a little out of step, so each finds open what the other has just left. */
const MOST_IDLE = 2;

/** What stays known of a period once its file is closed. */
export type PeriodFacts = Omit<Period, 'video'>;

/** The codec's description is copied, since it is a view that would keep the file's whole index alive. */
export function factsOf({ video: _video, config, ...period }: Period): PeriodFacts {
  const description = config.description && Uint8Array.from(bytesOf(config.description));
  return { ...period, config: { ...config, description } };
}

interface Stretch extends Span {
  readonly uri: string;
  opened: Promise<Recording> | null;
  users: number;
}

/**
 * Opens a reel's files as they are needed. An open match takes 20 to 100 MB, by how much of its index
 * is read in, and a reel may draw on twenty. So only a stretch of each is read, and few stay open.
 */
export class Recordings {
  private readonly stretches = new Map<ReelItem, Stretch>();
  /** Open but not in use, the longest unused first. */
  private readonly idle = new Set<Stretch>();

  constructor(
    items: readonly ReelItem[],
    private readonly host: Host,
  ) {
    const latest = new Map<string, Stretch & { endMs: number }>();
    for (const item of [...items].sort(byStart)) {
      const [{ uri }, { startMs, endMs }] = [item.file, item];
      let stretch = latest.get(uri);
      if (!stretch || startMs > stretch.startMs + STRETCH_MS)
        latest.set(uri, (stretch = { uri, startMs, endMs, opened: null, users: 0 }));
      stretch.endMs = Math.max(stretch.endMs, endMs);
      this.stretches.set(item, stretch);
    }
  }

  /** An item's recording, which stays open for the length of `work`. */
  async use<T>(item: ReelItem, work: (recording: Recording) => Promise<T>): Promise<T> {
    const stretch = this.take(item);
    try {
      return await work(await (stretch.opened ??= this.open(stretch)));
    } finally {
      this.release(stretch);
    }
  }

  /** The same for work that yields. */
  async *stream<T>(
    item: ReelItem,
    work: (recording: Recording) => AsyncGenerator<T>,
  ): AsyncGenerator<T> {
    const stretch = this.take(item);
    try {
      yield* work(await (stretch.opened ??= this.open(stretch)));
    } finally {
      this.release(stretch);
    }
  }

  async close(): Promise<void> {
    await Promise.all([...this.stretches.values()].map((stretch) => this.shut(stretch)));
  }

  private take(item: ReelItem): Stretch {
    const stretch = this.stretches.get(item)!;
    stretch.users++;
    this.idle.delete(stretch);
    return stretch;
  }

  private release(stretch: Stretch): void {
    if (--stretch.users === 0) this.idle.add(stretch);
    for (const old of [...this.idle].slice(0, -MOST_IDLE)) void this.shut(old);
  }

  private async open({ uri, startMs, endMs }: Stretch): Promise<Recording> {
    const focus = { startMs: Math.max(0, startMs - MARGIN_MS), endMs: endMs + MARGIN_MS };
    const recording = await openRecording(this.host, uri, focus);
    try {
      for (const period of recording.periods) await correctRange(period);
      return recording;
    } catch (error) {
      recording.close();
      throw error;
    }
  }

  private async shut(stretch: Stretch): Promise<void> {
    const { opened } = stretch;
    stretch.opened = null;
    this.idle.delete(stretch);
    // A failure to open has reached whoever was waiting for it.
    (await opened?.catch(() => null))?.close();
  }
}
