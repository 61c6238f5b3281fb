import { host } from './phone/host';
import { queueThumbnails } from './thumbnail-queue';

/** Sharp enough on any phone's screen. */
const PIXELS_A_POINT = 2;

export const thumbnails = queueThumbnails(async (uri, timeMs, height) => {
  const jpeg = await host.call('thumbnail', {
    uri: await host.locate(uri),
    timeMs: Math.round(timeMs),
    height: Math.round(height * PIXELS_A_POINT),
  });
  return `data:image/jpeg;base64,${jpeg}`;
});
