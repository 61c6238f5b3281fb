import type { BrowserContext } from '@playwright/test';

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

/** For pages opened from now on. Service workers must be blocked, or they would serve the engine as it is. */
export async function takeAway(
  context: BrowserContext,
  ...abilities: (() => unknown)[]
): Promise<void> {
  const script = abilities.map((remove) => `(${String(remove)})();`).join('\n');
  await context.addInitScript(script);
  await context.route('**/engine/worker.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: script + (await response.text()) });
  });
}
