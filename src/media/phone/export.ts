import { ReelError } from '../../core/errors';
import type { ReelItem } from '../../core/reel/items';
import { lengthOf } from '../../core/span';
import type { Control, ExportRequest, ExportResult } from '../engine';
import { framesAround } from './frames';
import type { PhoneHost } from './host';
import { putIndexFirst } from './index-first';
import { nativeReel, type LocatedItem } from './shots';

/** The part of the progress bar that goes to encoding. The rest goes to moving the index. */
const ENCODING_SHARE = 0.95;

async function locateItem(host: PhoneHost, item: ReelItem, control: Control): Promise<LocatedItem> {
  const { file, kind, startMs } = item;
  const uri = await host.locate(file.uri);
  const frames = await framesAround(host.call, uri, { startMs, endMs: startMs }, control);
  const held = kind === 'still' ? frames.filter((time) => time <= startMs).at(-1) : undefined;
  return { ...item, uri, frameMs: held ?? frames.find((time) => time >= startMs) ?? Infinity };
}

export async function exportOnPhone(
  host: PhoneHost,
  request: ExportRequest,
  { signal, onProgress }: Control,
): Promise<ExportResult> {
  const items: LocatedItem[] = [];
  for (const item of request.items.filter((span) => lengthOf(span) >= 1)) {
    items.push(await locateItem(host, item, { signal }));
  }
  if (!items.some(({ frameMs, endMs }) => frameMs < endMs)) {
    throw new ReelError('badFile', { id: 'noFramesInReel' });
  }

  const reel = nativeReel(request, items);
  await host.call('writeReel', reel.request, {
    signal,
    onProgress: (share) => onProgress?.(ENCODING_SHARE * share),
  });

  const file = host.openFile(request.targetUri);
  try {
    await putIndexFirst(file, reel.chapters, {
      signal,
      onProgress: (share) => onProgress?.(ENCODING_SHARE + (1 - ENCODING_SHARE) * share),
    });
    const notFastBecause = request.fast ? ({ id: 'notFastOnPhone' } as const) : null;
    return { durationMs: reel.durationMs, bytes: file.size, notFastBecause };
  } finally {
    file.close();
  }
}
