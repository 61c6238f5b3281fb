import type { Message } from '../../core/messages';

/* What every browser must decode and encode for ordinary recordings and reels. */

const PICTURE = { codec: 'avc1.42e01f', width: 1280, height: 720 };
const SOUND = { codec: 'mp4a.40.2', sampleRate: 48_000, numberOfChannels: 2 };

/** The question throws where a browser lacks the codec's class, and in Safari in place of some noes. */
export async function isSupported(ask: () => Promise<{ supported?: boolean }>): Promise<boolean> {
  try {
    return (await ask()).supported === true;
  } catch {
    return false;
  }
}

export const decodesPictures = (): Promise<boolean> =>
  isSupported(() => VideoDecoder.isConfigSupported({ codec: PICTURE.codec }));

export const decodesSound = (): Promise<boolean> =>
  isSupported(() => AudioDecoder.isConfigSupported(SOUND));

export const encodesPictures = (): Promise<boolean> =>
  isSupported(() => VideoEncoder.isConfigSupported(PICTURE));

/** The worst thing that this browser cannot do, if there is one. */
export async function browserShortcoming(): Promise<Message | null> {
  if (!(await decodesPictures())) return { id: 'browserLacksDecoders' };
  if (!(await decodesSound())) return { id: 'browserLacksSound' };
  return (await encodesPictures()) ? null : { id: 'browserLacksEncoder' };
}

export const isAndroid = (): boolean => navigator.userAgent.includes('Android');
