import { GRAPHS } from '../../../src/core/detection/features/graphs';
import { STEP_MS } from '../../../src/core/detection/types';
import { contains, type Span } from '../../../src/core/span';
import { toBase64 } from '../../../src/media/phone/base64';
import type { Calls, Reason, ReelMediaModule } from '../../../src/media/phone/binding';
import { checkRequest, type System } from './refusals';

export interface Film {
  readonly durationMs: number;
  readonly frameMs: readonly number[];
  /** The rows of every step. */
  readonly picture: Uint8Array;
  readonly sound: Uint8Array | null;
}

type Listener = (progress: { id: number; share: number }) => void;
export type Answers = { [Name in keyof Calls]: (request: Calls[Name]) => string | Promise<string> };

export const failure = (code: Reason): Error => Object.assign(new Error(code), { code });

/**
 * Takes the native module's place with fixed features. It behaves as `binding.ts` says the module
 * does, so it tests the TypeScript around the module and nothing of the module itself.
 */
export class StandIn implements ReelMediaModule {
  readonly calls: { name: keyof Calls; request: unknown }[] = [];
  readonly listeners = new Set<Listener>();
  /** Replaces the usual answers. */
  answers: Partial<Answers> = {};
  damage: Span | null = null;
  private readonly running = new Map<number, (error: Error) => void>();

  constructor(
    private readonly film: Film,
    /** The calls that touch files, which each kind of test keeps in a place of its own. */
    private readonly writers: Partial<Answers>,
    private readonly system: System | null = null,
  ) {}

  requests<Name extends keyof Calls>(name: Name): Calls[Name][] {
    return this.calls.flatMap((call) => (call.name === name ? [call.request as Calls[Name]] : []));
  }

  start(id: number, name: keyof Calls, json: string): Promise<string> {
    const request = JSON.parse(json) as never;
    this.calls.push({ name, request });
    return new Promise<string>((resolve, reject) => {
      this.running.set(id, reject);
      for (const listener of this.listeners) listener({ id, share: 0.5 });
      this.answer(name, request).then(resolve, reject);
    }).finally(() => this.running.delete(id));
  }

  async cancel(id: number): Promise<void> {
    this.running.get(id)?.(failure('cancelled'));
  }

  addListener(_event: 'onProgress', listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  private async answer(name: keyof Calls, request: never): Promise<string> {
    checkRequest(this.system, name, request);
    return (this.answers[name] ?? this.usual[name])(request);
  }

  readonly usual: Answers = {
    locate: ({ uri }) => (uri.startsWith('bookmark:') ? 'file:///bookmarked/match.mov' : uri),
    describe: () => JSON.stringify(this.facts()),
    frameTimes: ({ startMs, endMs }) => {
      const { frameMs } = this.film;
      const near = frameMs.filter(
        (_, n) => (frameMs[n + 1] ?? Infinity) >= startMs && (frameMs[n - 1] ?? -1) < endMs,
      );
      return JSON.stringify(near.reverse());
    },
    thumbnail: () => 'AAAA',
    pictureRows: ({ frameMs }) => {
      const { damage, film } = this;
      if (damage && frameMs.some((time) => contains(damage, time))) throw failure('damaged');
      const steps = frameMs.slice(1, -1).map((time) => Math.round(time / STEP_MS));
      return rowsAt(film.picture, steps, GRAPHS.picture.rowBytes);
    },
    soundRows: ({ firstSample, sampleCount, sampleRate }) => {
      const { marginSteps, rowBytes } = GRAPHS.sound;
      const inSteps = (samples: number): number => (samples * 1000) / sampleRate / STEP_MS;
      const length = inSteps(sampleCount) - 2 * marginSteps;
      const steps = Array.from({ length }, (_, n) => inSteps(firstSample) + marginSteps + n);
      return this.film.sound ? rowsAt(this.film.sound, steps, rowBytes) : '';
    },
    writeVideo: (request) => this.writers.writeVideo!(request),
    writeAudio: (request) => this.writers.writeAudio!(request),
    copy: (request) => this.writers.copy!(request),
    share: () => '',
    addToGallery: () => 'content://media/external/video/1',
    displayName: ({ uri }) => decodeURIComponent(uri.split('/').pop()!),
    renewedBookmark: () => '',
    memoryBytes: () => String(300e6),
  };

  facts() {
    return {
      durationMs: this.film.durationMs,
      fps: 25,
      width: 1920,
      height: 1080,
      isSideways: false,
      hasSound: this.film.sound !== null,
      size: 50_000_000,
      modifiedAt: 0,
      recordedAt: '',
      headHash: 'ab'.repeat(32),
    };
  }
}

function rowsAt(rows: Uint8Array, steps: readonly number[], rowBytes: number): string {
  const picked = new Uint8Array(steps.length * rowBytes);
  steps.forEach((step, n) =>
    picked.set(rows.subarray(step * rowBytes, (step + 1) * rowBytes), n * rowBytes),
  );
  return toBase64(picked);
}
