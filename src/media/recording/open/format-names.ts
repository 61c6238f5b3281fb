import type { InputTrack } from 'mediabunny';
import type { Container } from '../../../core/messages/recording';
import type { OpenFile } from '../host';

/** By Mediabunny's name for a codec, or else by the container's. */
const CODECS: readonly (readonly [RegExp, string])[] = [
  [/^avc$/, 'H.264'],
  [/^hevc$/, 'HEVC (H.265)'],
  [/^prores$/, 'ProRes'],
  [/^(mp4v|V_MPEG4\/ISO\/A?[SA]P)$/, 'MPEG-4 Part 2 or MPEG-2'],
  [/^(m2v1|hdv.|xdv.|xd5.|V_MPEG2)$/, 'MPEG-2'],
  [/^(jpeg|mjp[ab]|V_MJPEG)$/, 'Motion JPEG'],
  [/^dv[cp5h].$/, 'DV'],
  [/^(ima4|ms\0.|A_MS\/ACM)$/s, 'ADPCM'],
  [/^(e?)ac3$/, 'Dolby Digital'],
  [/^sa(mr|wb)$/, 'AMR'],
];

/** A track's codec, as its owner might know it. */
export async function codecName(track: InputTrack): Promise<string> {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  const known = CODECS.find(([pattern]) => pattern.test(id))?.[1];
  // The id comes from the file, and is about to be printed.
  return (
    known ??
    id
      .replace(/^[AV]_|[^ -~]/g, '')
      .slice(0, 24)
      .toUpperCase()
  );
}

/** Containers that only `volleyreel convert` reads, by how their files begin. */
const CONTAINERS: readonly (readonly [RegExp, Container])[] = [
  [/^RIFF.{4}AVI /s, 'avi'],
  [/^FLV\x01/, 'flv'],
  [/^\x30\x26\xb2\x75/, 'asf'],
  [/^\0\0\x01[\xba\xb3]/, 'mpeg'],
  [/^\x06\x0e\x2b\x34/, 'mxf'],
];

export async function unsupportedContainer(file: OpenFile): Promise<Container | undefined> {
  const start = String.fromCharCode(...(await file.read(0, Math.min(file.size, 12))));
  return CONTAINERS.find(([pattern]) => pattern.test(start))?.[1];
}
