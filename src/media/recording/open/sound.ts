import type { Input, InputAudioTrack } from 'mediabunny';
import type { RecordingNote } from '../../../core/recording-notes';
import type { ByteRange } from '../host';
import { soundTrackOf, type SoundTrack } from '../sound-track';
import { codecName } from './format-names';
import type { Opening } from './opening';

export interface MainSound {
  readonly track: SoundTrack | null;
  /** Mediabunny's view of it. Null where FFmpeg reads it, which follows an edit list by itself. */
  readonly audio: InputAudioTrack | null;
  readonly notes: readonly RecordingNote[];
}

export interface SoundSearch {
  readonly durationS: number;
  /** For a recording in a transport stream, whose sound FFmpeg finds faster and in more formats. */
  readonly transport?: { readonly range: ByteRange; readonly unlisted: string | undefined };
}

/** About 60 dB below full scale: an unplugged input's hiss stays under it, and any gym is over it. */
const AUDIBLE = 0.001;
const LISTENS = 24;
const LISTEN_S = 1;

/** Listens at even steps through the recording, and stops at the first sound. */
async function isAudible(track: SoundTrack, durationS: number): Promise<boolean> {
  const stepS = Math.max(LISTEN_S, durationS / LISTENS);
  let isHeard = false;
  for (let intoS = 0; intoS < durationS && !isHeard; intoS += stepS) {
    await track.read(track.firstS + intoS, track.firstS + intoS + LISTEN_S, {
      onBlock(block) {
        const samples = new Float32Array(block.numberOfFrames * block.numberOfChannels);
        block.copyTo(samples, { planeIndex: 0, format: 'f32' });
        isHeard ||= samples.some((sample) => Math.abs(sample) > AUDIBLE);
      },
    });
  }
  return isHeard;
}

export const defaultFirst = (tracks: readonly SoundTrack[]): SoundTrack[] =>
  [...tracks].sort((a, b) => Number(b.isDefault) - Number(a.isDefault));

export async function firstAudible(
  tracks: readonly SoundTrack[],
  durationS: number,
): Promise<SoundTrack | undefined> {
  for (const track of tracks) if (await isAudible(track, durationS)) return track;
  return undefined;
}

/**
 * The track that players would sound, unless it is silent and another is not. Phones put spatial
 * sound, which nothing else decodes, beside an ordinary track.
 */
export async function mainSound(
  { host, file, onClose }: Opening,
  input: Input,
  { durationS, transport }: SoundSearch,
): Promise<MainSound> {
  const listed = transport && host.loadFfmpeg ? [] : await input.getAudioTracks();
  const decodable = new Map<SoundTrack, InputAudioTrack>();
  let undecodable = transport?.unlisted;
  for (const audio of listed) {
    if (await host.canDecode(audio)) decodable.set(await soundTrackOf(audio), audio);
    else undecodable ??= await codecName(audio);
  }
  let tracks = defaultFirst([...decodable.keys()]);
  const chosen = (track: SoundTrack | null, ...notes: RecordingNote[]): MainSound => ({
    track,
    audio: (track && decodable.get(track)) ?? null,
    notes,
  });
  if (!transport && !undecodable && tracks.length < 2) return chosen(tracks[0] ?? null);

  const ffmpeg = await host.loadFfmpeg?.();
  let audible = await firstAudible(tracks, durationS);
  if (!audible && ffmpeg && file.path && (transport || undecodable)) {
    const all = await ffmpeg.openSoundTracks(
      file.path,
      transport?.range ?? { start: 0, end: file.size },
    );
    for (const track of all) onClose(() => track.close());
    const further = defaultFirst(all).filter(
      ({ number }) => !tracks.some((known) => known.number === number),
    );
    if (further.length > 0) undecodable = undefined;
    tracks = [...tracks, ...further];
    audible = tracks.length > 1 ? await firstAudible(further, durationS) : tracks[0];
  }
  if (audible === tracks[0] && audible) return chosen(audible);
  if (audible) return chosen(audible, { code: 'otherSoundTrack', track: audible.number });
  return undecodable
    ? chosen(tracks[0] ?? null, { code: 'soundUndecodable', format: undecodable })
    : chosen(tracks[0] ?? null);
}
