// The page's side of `browser-engine.ts`: the web app's engine with no app around it.
import { ReelError } from '../../src/core/errors';
import type { Span } from '../../src/core/span';
import type { Control, ExportRequest, SizeRequest, StepRange } from '../../src/media/engine';
import { createBrowserEngine } from '../../src/media/browser/engine';

declare function reportProgress(callId: number, share: number): void;

const files = new Map<string, File>();
const calls = new Map<number, AbortController>();

const reel = async (): Promise<FileSystemFileHandle> =>
  (await navigator.storage.getDirectory()).getFileHandle('reel.mp4', { create: true });

const engine = createBrowserEngine({
  resolveFile: async (uri) => files.get(uri) ?? Promise.reject(new Error('No such file.')),
  resolveTarget: reel,
});

const base64 = (bytes: Uint8Array): string =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/** Null while it seeks, or has no frame yet. */
function shownUs(video: HTMLVideoElement): number | null {
  try {
    const frame = new VideoFrame(video);
    const { timestamp } = frame;
    frame.close();
    return video.seeking ? null : timestamp;
  } catch {
    return null;
  }
}

/** "seeked" can come before its frame, and a paused video's frame callback may not come at all. */
async function poll(isDone: () => boolean, tries: number): Promise<void> {
  while (tries-- > 0 && !isDone()) await new Promise((done) => setTimeout(done, 20));
}

const methods = {
  concurrency: async () => engine.concurrency,
  async takePicked(_: Control, uri: string) {
    files.set(uri, document.querySelector('input')!.files![0]!);
  },
  probe: (_: Control, uri: string) => engine.probe(uri),
  frameTimes: (_: Control, uri: string, span: Span) => engine.frameTimes(uri, span),
  async thumbnails(control: Control, uri: string, timesMs: number[], height: number) {
    const images = await engine.thumbnails(uri, timesMs, height, control);
    return Promise.all(
      images.map(async (image) => base64(new Uint8Array(await image.arrayBuffer()))),
    );
  },
  async playerRowAt(_: Control, uri: string, timeMs: number) {
    const video = document.body.appendChild(document.createElement('video'));
    video.src = URL.createObjectURL(files.get(uri)!);
    await poll(() => shownUs(video) !== null, 1000);
    const firstUs = shownUs(video);
    video.currentTime = timeMs / 1000;
    await poll(() => shownUs(video) !== null, 1000);
    // The frame sought may be the first, and then nothing changes.
    await poll(() => shownUs(video) !== firstUs, 100);
    const context = new OffscreenCanvas(video.videoWidth, 1).getContext('2d')!;
    context.drawImage(video, 0, 0);
    video.remove();
    return [...context.getImageData(0, 0, video.videoWidth, 1).data].filter((_, n) => n % 4 === 1);
  },
  async extractFrames(control: Control, uri: string, steps: StepRange) {
    const { picture, sound, damaged } = await engine.extractFrames(uri, steps, control);
    return { picture: base64(picture), sound: sound && base64(sound), damaged };
  },
  export: (control: Control, request: ExportRequest) => engine.export(request, control),
  estimate: (control: Control, request: SizeRequest) => engine.estimate!(request, control),
  async downloadReel() {
    const href = URL.createObjectURL(await (await reel()).getFile());
    Object.assign(document.createElement('a'), { href, download: 'reel.mp4' }).click();
  },
};
export type PageMethods = typeof methods;

const bridge = {
  async call(callId: number, name: keyof PageMethods, args: unknown[]) {
    const stopper = new AbortController();
    calls.set(callId, stopper);
    const onProgress = (share: number): void => reportProgress(callId, share);
    const method = methods[name] as (control: Control, ...args: unknown[]) => Promise<unknown>;
    try {
      return { value: await method({ signal: stopper.signal, onProgress }, ...args) };
    } catch (error) {
      if (error instanceof ReelError) return { code: error.code, reason: error.reason };
      throw error;
    } finally {
      calls.delete(callId);
    }
  },
  cancel: (callId: number) => calls.get(callId)?.abort(),
};
export type Bridge = typeof bridge;

Object.assign(globalThis, { bridge });
