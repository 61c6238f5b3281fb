import type { MessagePort, Worker } from 'node:worker_threads';
import type { Endpoint } from 'comlink';
import adapter from 'comlink/dist/umd/node-adapter.js';

/** Either end of a worker thread's channel, in the shape that Comlink expects of the web's. */
export const endpointOf = (port: Worker | MessagePort): Endpoint =>
  adapter(port as unknown as Parameters<typeof adapter>[0]);
