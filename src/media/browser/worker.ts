import { expose } from 'comlink';
import type { Span } from '../../core/span';
import type { ExportRequest, SizeRequest } from '../engine';
import { featureCalls } from '../features/worker-side';
import { frameTimes } from '../recording/frame-index';
import { probe, PROBED_SPAN } from '../recording/probe';
import type { Recording } from '../recording/recording';
import { recordingCache } from '../recording/recording-cache';
import { answer, cancel, type ProgressListener } from '../workers/calls';
import { createBrowserHost } from './host';
import { decodeLuma } from './luma-decoder';
import { writeWholeFile, type OutputFile, type PrivateFile } from './output-file';
import { thumbnails } from './thumbnails';

const withCached = recordingCache();

function withFile<T>(
  file: File,
  work: (recording: Recording) => Promise<T>,
  focus?: Span,
): Promise<T> {
  const host = createBrowserHost(async () => file);
  return withCached(host, file.name, work, focus);
}

const api = {
  cancel,
  probe: (file: File) => answer(() => withFile(file, probe, PROBED_SPAN)),
  frameTimes: (file: File, span: Span) =>
    answer(() => withFile(file, (recording) => frameTimes(recording, span))),
  thumbnails: (file: File, timesMs: readonly number[], height: number) =>
    answer(({ signal }) =>
      withFile(file, (recording) => thumbnails(recording, timesMs, height, signal)),
    ),
  writeFile: (file: PrivateFile, bytes: Uint8Array<ArrayBuffer>) =>
    answer(() => writeWholeFile(file, bytes)),
  ...featureCalls<File>(withFile, async () => {
    const { loadBrowserGraphs } = await import('./graphs');
    return { graphs: await loadBrowserGraphs(), decode: decodeLuma };
  }),
  export: (
    files: ReadonlyMap<string, File>,
    target: OutputFile,
    request: ExportRequest,
    onProgress: ProgressListener,
  ) =>
    answer(async (control) => {
      const { exportInBrowser } = await import('./export/platform');
      const host = createBrowserHost(async (uri) => files.get(uri)!);
      return exportInBrowser(host, target, request, control);
    }, onProgress),
  estimate: (files: ReadonlyMap<string, File>, request: SizeRequest) =>
    answer(async (control) => {
      const { estimateInBrowser } = await import('./export/platform');
      const host = createBrowserHost(async (uri) => files.get(uri)!);
      return estimateInBrowser(host, request, control);
    }),
};
export type BrowserWorkerApi = typeof api;

expose(api);
