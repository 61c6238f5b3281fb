import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type AudioSource,
  type Rotation,
  type StreamTargetChunk,
} from 'mediabunny';
import { areSame, joinWithLengths, unitsOf, writeRecord, type ParameterSets } from '../h264/avc';
import { chapterBox } from '../mp4/chapters';
import type { Picture } from './pictures';
import type { PictureFormat, ReelFile } from './platform';

/** Ticks a second: a whole number of them to a frame at 24, 25, 29.97, 50, 59.94 and 120 fps. */
const TIMESCALE = 60_000;
const CHUNK_BYTES = 4 * 2 ** 20;

export interface Mp4Layout {
  readonly format: Pick<PictureFormat, 'width' | 'height' | 'colour'>;
  /** What players are told to do with the stored picture. */
  readonly orientation: { rotation: Rotation; flip: boolean };
  readonly frameCount: number;
  /** The camera's parameter sets, when its pictures are copied. */
  readonly copiedSets: ParameterSets | null;
  readonly sound: { source: AudioSource; packetCount: number } | null;
  readonly chapters: readonly { startS: number; title: string }[];
}

/** Streams an MP4 to a file. Room for the index is kept at the front, and filled in at the end. */
export class Mp4Writer {
  private readonly output: Output;
  private readonly video = new EncodedVideoPacketSource('avc');
  private declaredSets: ParameterSets | null = null;
  private repeatsSets = false;
  private writeError: unknown = null;
  private bytes = 0;
  /** How many pictures have been added. */
  private count = 0;

  constructor(
    file: ReelFile,
    private readonly layout: Mp4Layout,
  ) {
    const write = async (chunk: StreamTargetChunk): Promise<void> => {
      this.bytes = Math.max(this.bytes, chunk.position + chunk.data.length);
      // Kept here, because the muxer would report it late and as something else.
      if (!this.writeError) await file.write(chunk).catch((error) => (this.writeError = error));
    };
    this.output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve', metadataFormat: 'udta' }),
      target: new StreamTarget(new WritableStream({ write }), {
        chunked: true,
        chunkSize: CHUNK_BYTES,
      }),
    });
    const { orientation, frameCount, sound, chapters } = layout;
    this.output.addVideoTrack(this.video, {
      ...orientation,
      frameRate: TIMESCALE,
      maximumPacketCount: frameCount,
    });
    if (sound) this.output.addAudioTrack(sound.source, { maximumPacketCount: sound.packetCount });
    if (chapters.length) this.output.setMetadataTags({ raw: { chpl: chapterBox(chapters) } });
  }

  start(): Promise<void> {
    return this.output.start();
  }

  /** `sets` are those of our own encoder; the first call's go into the index. */
  async add(picture: Picture, sets: ParameterSets, durationS: number): Promise<void> {
    if (this.writeError) throw this.writeError;
    const meta = this.declaredSets ? undefined : this.describe(sets);
    this.declaredSets ??= sets;
    // An encoder may change its sets midway, as when hardware hands over to software.
    this.repeatsSets ||= picture.isKey && !areSame(sets, this.declaredSets);
    const repeated = this.repeatsSets && picture.isKey ? unitsOf(sets) : [];
    const data = joinWithLengths([...repeated, ...picture.units]);
    // The reel never starts black: its first frame covers any damage or gap before it.
    const startS = this.count++ === 0 ? 0 : picture.reelS;
    const lengthS = picture.reelS + durationS - startS;
    await this.video.add(
      new EncodedPacket(data, picture.isKey ? 'key' : 'delta', startS, lengthS),
      meta,
    );
  }

  /** Resolves to the file's size. */
  async finish(): Promise<number> {
    await this.output.finalize();
    if (this.writeError) throw this.writeError;
    return this.bytes;
  }

  async cancel(): Promise<void> {
    if (this.output.state !== 'finalized') await this.output.cancel();
  }

  private describe({ sps, pps }: ParameterSets): EncodedVideoChunkMetadata {
    const { format, copiedSets } = this.layout;
    const record = writeRecord({
      sps: [...(copiedSets?.sps ?? []), ...sps],
      pps: [...(copiedSets?.pps ?? []), ...pps],
    });
    const { width: codedWidth, height: codedHeight, colour: colorSpace } = format;
    return { decoderConfig: { ...record, codedWidth, codedHeight, colorSpace } };
  }
}
