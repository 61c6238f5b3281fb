import { test as installed } from '.';

/*
 * Each function takes from Chromium something that another browser lacks. It runs by itself, in the
 * page and in the engine's workers, so it can use nothing else from this file.
 */

export function handlesThatCanBePosted(): void {
  const { postMessage } = Worker.prototype;
  const holdsHandle = (value: unknown): boolean =>
    value instanceof FileSystemHandle ||
    ((Array.isArray(value) || value?.constructor === Object) &&
      Object.values(value).some(holdsHandle));
  Worker.prototype.postMessage = function (message: unknown, options?: object) {
    if (holdsHandle(message)) throw new DOMException('It can not be cloned.', 'DataCloneError');
    postMessage.call(this, message, options);
  };
}

export function writableStreams(): void {
  Reflect.deleteProperty(FileSystemFileHandle.prototype, 'createWritable');
}

export function pickers(): void {
  for (const kind of ['OpenFile', 'SaveFile', 'Directory'])
    Reflect.deleteProperty(globalThis, `show${kind}Picker`);
}

/** By which the engine knows Chromium's own encoder. */
export function chromiumsName(): void {
  Reflect.deleteProperty(Object.getPrototypeOf(navigator), 'userAgentData');
}

export const audioEncoder = (): unknown => Reflect.deleteProperty(globalThis, 'AudioEncoder');
export const audioDecoder = (): unknown => Reflect.deleteProperty(globalThis, 'AudioDecoder');
export const videoEncoder = (): unknown => Reflect.deleteProperty(globalThis, 'VideoEncoder');
export const videoDecoder = (): unknown => Reflect.deleteProperty(globalThis, 'VideoDecoder');

/** The decoder accepts the format, and then fails on every packet. */
export function workingAudioDecoder(): void {
  AudioDecoder.prototype.decode = () => {
    throw new DOMException('Decoding failed.', 'EncodingError');
  };
}

/** Safari can throw where it should answer no. The answer also waits while a test holds its lock. */
export function politeRefusals(): void {
  const ask = VideoEncoder.isConfigSupported.bind(VideoEncoder);
  VideoEncoder.isConfigSupported = async (config) => {
    await navigator.locks.request('held encoding', () => undefined);
    if (config.codec.startsWith('avc1.64')) throw new TypeError('Type error');
    return ask(config);
  };
}

/**
 * What is left is hardware with one session, which cuts a picture down to whole blocks of 16, and
 * refuses outright an upright one that is not made of them.
 */
export function softwareEncoder(): void {
  const sessions = new Set<VideoEncoder>();
  globalThis.VideoEncoder = class extends VideoEncoder {
    static override async isConfigSupported(config: VideoEncoderConfig) {
      const { width, height, hardwareAcceleration } = config;
      const isRefused = height > width && (width % 16 > 0 || height % 16 > 0);
      return { supported: hardwareAcceleration !== 'prefer-software' && !isRefused };
    }
    override configure(config: VideoEncoderConfig) {
      if ([...sessions].some(({ state }) => state !== 'closed'))
        throw new DOMException('No session is free.', 'OperationError');
      sessions.add(this);
      const [width, height] = [config.width & ~15, config.height & ~15];
      super.configure({ ...config, width, height, hardwareAcceleration: 'no-preference' });
    }
  };
}

/** What an Android phone calls itself. */
export function computersName(): void {
  Object.defineProperty(navigator, 'userAgent', { value: 'Mozilla/5.0 (Linux; Android 10; K)' });
}

/** In the page: puts `script` before the engine's worker in the installed app, in place of any put there before. */
async function prefixWorker(script: string): Promise<void> {
  const [path, end] = ['engine/worker.js', '/* end of prefix */'];
  const cache = await caches.open((await caches.keys())[0]!);
  const stored = (await cache.match(path, { ignoreVary: true }))!;
  const own = (await stored.text()).split(end).at(-1);
  const headers = { 'content-type': 'text/javascript' };
  await cache.put(path, new Response(script + end + own, { headers }));
}

type TakeAway = (...abilities: (() => unknown)[]) => Promise<void>;

/** `takeAway` holds from the next time that the app is opened, until the end of the test. */
export const test = installed.extend<{ takeAway: TakeAway }>({
  takeAway: async ({ page, faults: _watched }, provide) => {
    let script = '';
    // A page at the app's address can reach its storage, and this one starts nothing.
    const blank = { contentType: 'text/html', body: '<link rel="icon" href="data:">' };
    await page.context().route('**/blank', (route) => route.fulfill(blank), { times: 1 });
    await page.goto('blank');
    await provide(async (...abilities) => {
      const added = abilities.map((remove) => `(${String(remove)})();`).join('');
      await page.addInitScript(added);
      await page.evaluate(prefixWorker, (script += added));
    });
    await page.evaluate(prefixWorker, '');
  },
});
