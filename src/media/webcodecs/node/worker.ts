import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import type { StepRange } from '../../engine';
import { extractFeatures } from '../features/extract';
import type { LumaDecoder } from '../features/pictures';
import { recordingKeeper } from '../recording-keeper';
import { answer, cancel, type ProgressListener } from '../worker-calls';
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
  extractFrames: (path: string, steps: StepRange, onProgress: ProgressListener) =>
    answer(async (control) => {
      const graphs = await loadNodeGraphs();
      return withKept(nodeHost, path, (recording) =>
        extractFeatures(recording, steps, { graphs, decode }, control),
      );
    }, onProgress),
};
export type NodeWorkerApi = typeof api;

registerAudioDecoder();
expose(api, endpointOf(parentPort!));
