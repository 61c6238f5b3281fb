import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import type { LumaDecoder } from '../features/pictures';
import { featureCalls } from '../features/worker-side';
import { recordingKeeper } from '../recording-keeper';
import { cancel } from '../worker-calls';
import { registerAudioDecoder } from './audio-decoder';
import { endpointOf } from './endpoint';
import { loadNodeGraphs } from './graphs';
import { nodeHost } from './host';
import { decodeLuma } from './luma-decoder';

export interface WorkerSettings {
  readonly decoderThreads: number;
}

const { decoderThreads } = workerData as WorkerSettings;
const decode: LumaDecoder = (job) => decodeLuma(job, decoderThreads);
const withKept = recordingKeeper();

const api = {
  cancel,
  ...featureCalls<string>(
    (path, work, focus) => withKept(nodeHost, path, work, focus),
    async () => ({ graphs: await loadNodeGraphs(), decode }),
  ),
};
export type NodeWorkerApi = typeof api;

registerAudioDecoder();
expose(api, endpointOf(parentPort!));
