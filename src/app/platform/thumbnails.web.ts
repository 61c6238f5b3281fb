import { engine } from './engine.web';
import { queueThumbnails } from './thumbnail-queue';

/** Unlike an object URL, it needs no revoking when the queue forgets it. */
const asDataUrl = (picture: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });

export const thumbnails = queueThumbnails(async (uri, timeMs, height) => {
  const pictures = await engine.thumbnails(uri, [timeMs], height * Math.min(2, devicePixelRatio));
  return asDataUrl(new Blob(pictures, { type: 'image/jpeg' }));
});
