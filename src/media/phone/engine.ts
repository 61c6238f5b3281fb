import type { Message } from '../../core/messages';
import type { MediaInfo } from '../../core/source';
import { contains } from '../../core/span';
import type { MediaEngine } from '../engine';
import { exportOnPhone } from './export';
import { asReelError } from './failures';
import { extractFeatures } from './features';
import { inForeground } from './foreground';
import { framesAround } from './frames';
import type { PhoneHost } from './host';
import { checkDecodable, describe } from './probe';

export function createPhoneEngine(app: PhoneHost): MediaEngine {
  const host = { ...app, call: inForeground(app.call, app.presence) };
  /** Opening a long recording reads megabytes of index, so batches reuse what the probe found. */
  const described = new Map<string, MediaInfo>();

  /**
   * To a demuxer, a file that vanishes midway merely ends or is damaged. Looking for the files again
   * afterwards keeps that from being reported as a codec's fault, or cached as the truth.
   */
  async function reading<T>(uris: string[], work: () => Promise<T>, otherwise?: Message) {
    try {
      return await work().finally(() => Promise.all(uris.map((uri) => host.locate(uri))));
    } catch (error) {
      throw asReelError(error, otherwise);
    }
  }

  return {
    // One batch decodes while the other waits on its graph. Many phones run no third 4K decoder.
    concurrency: 2,

    probe: (source) =>
      reading([source], async () => {
        const uri = await host.locate(source);
        const info = await describe(host, uri);
        await checkDecodable(host, uri, info);
        described.set(uri, info);
        return info;
      }),

    frameTimes: (source, span) =>
      reading([source], async () => {
        const times = await framesAround(host.call, await host.locate(source), span);
        return times.filter((time) => contains(span, time));
      }),

    extractFrames: (source, steps, control = {}) =>
      reading([source], async () => {
        const uri = await host.locate(source);
        const info = described.get(uri) ?? (await describe(host, uri));
        described.set(uri, info);
        return extractFeatures({ host, uri, info, control }, steps);
      }),

    export(request, control = {}) {
      const sources = new Set(request.items.map(({ file }) => file.uri));
      return reading([...sources], () => exportOnPhone(host, request, control), {
        id: 'phoneCannotExport',
      });
    },
  };
}
