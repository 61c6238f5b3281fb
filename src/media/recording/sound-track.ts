import { AudioSampleSink, type AudioSample, type InputAudioTrack } from 'mediabunny';
import { ReelError } from '../../core/errors';

/** One sound track, whichever library reads it. Times are its own timestamps, in seconds. */
export interface SoundTrack {
  /** Its place among the file's sound tracks, from 1. */
  readonly number: number;
  /** Whether the file marks it as the one to play. */
  readonly isDefault: boolean;
  readonly firstS: number;
  readonly sampleRate: number;
  readonly channels: number;
  /** HE-AAC may decode at twice the rate that its header gives. */
  decodedRate(): Promise<number>;
  /** Decodes at least this span. Calls may overlap. */
  read(startS: number, endS: number, listener: SoundListener): Promise<void>;
  close(): void;
}

export interface SoundListener {
  /** The block is valid only during the call. */
  onBlock(block: AudioSample): void;
  onDamage?(fromS: number, toS: number): void;
}

/** How far to jump when the decoder fails. */
const SKIP_S = 0.25;

async function askDecodedRate(track: InputAudioTrack): Promise<number> {
  try {
    for await (const block of new AudioSampleSink(track).samples()) {
      const { sampleRate } = block;
      block.close();
      return sampleRate;
    }
  } catch (error) {
    if (error instanceof ReelError) throw error;
  }
  return track.getSampleRate();
}

export async function soundTrackOf(track: InputAudioTrack): Promise<SoundTrack> {
  let decodedRate: number | undefined;
  return {
    number: track.number,
    isDefault: (await track.getDisposition()).default,
    firstS: await track.getFirstTimestamp(),
    sampleRate: await track.getSampleRate(),
    channels: await track.getNumberOfChannels(),
    decodedRate: async () => (decodedRate ??= await askDecodedRate(track)),
    async read(startS, endS, { onBlock, onDamage }) {
      for (let reachedS = startS; reachedS < endS; reachedS += SKIP_S) {
        try {
          for await (const block of new AudioSampleSink(track).samples(reachedS, endS)) {
            onBlock(block);
            reachedS = Math.max(reachedS, block.timestamp + block.duration);
            block.close();
          }
          return;
        } catch (error) {
          if (error instanceof ReelError) throw error;
          onDamage?.(reachedS, reachedS + SKIP_S);
        }
      }
    },
    // Its input owns all that it holds.
    close: () => undefined,
  };
}
