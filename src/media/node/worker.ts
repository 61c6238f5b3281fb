import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import type { LumaDecoder } from '../features/pictures';
import { featureCalls } from '../features/worker-side';
import { recordingCache } from '../recording/recording-cache';
import { cancel } from '../workers/calls';
import { endpointOf } from './endpoint';
import { loadNodeGraphs } from './graphs';
import { nodeHost } from './host';
import { decodeLuma } from './luma-decoder';
import { loadFfmpeg } from './sound-tracks';

export interface WorkerSettings {
  readonly decoderThreads: number;
}

const { decoderThreads } = workerData as WorkerSettings;
const decode: LumaDecoder = (job) => decodeLuma(job, decoderThreads);
const ffmpeg = loadFfmpeg();
const host = { ...nodeHost, loadFfmpeg: async () => ffmpeg };
const withCached = recordingCache();

const api = {
  cancel,
  ...featureCalls<string>(
    (path, work, focus) => withCached(host, path, work, focus),
    async () => ({ graphs: await loadNodeGraphs(), decode }),
  ),
};
export type NodeWorkerApi = typeof api;

expose(api, endpointOf(parentPort!));
