import {
  MP4,
  MPEG_TS,
  QTFF,
  UnsupportedInputFormatError,
  type Input,
  type InputFormat,
} from 'mediabunny';
import type { Span } from '../../../core/span';
import { asReadError, badFile, cutShort } from '../failures';
import type { Host, OpenFile } from '../host';
import { readMovieHeader } from '../../mp4/movie-header';
import { readTimecode } from '../../mp4/timecode';
import type { Contents, Recording } from '../recording';
import { unsupportedContainer } from './format-names';
import { readMovie } from './movie';
import { readMovieIndex } from './movie-index';
import { openInput, type Opening } from './opening';
import { readTransportStream } from './transport-stream';

async function formatOf(input: Input, file: OpenFile): Promise<InputFormat> {
  const { name } = file;
  // First, because the sound in one of these could be taken for a sound file.
  const container = await unsupportedContainer(file);
  if (container) throw badFile({ id: 'unsupportedContainer', name, container });
  try {
    return await input.getFormat();
  } catch (error) {
    if (!(error instanceof UnsupportedInputFormatError)) throw error;
    throw badFile({ id: 'unknownContainer', name });
  }
}

async function readContents(opening: Opening, focus: Span | undefined): Promise<Contents> {
  const { file } = opening;
  if (file.size === 0) throw badFile({ id: 'fileEmpty', name: file.name });
  const header = await readMovieHeader(file);
  const index = await readMovieIndex(file, header, focus);
  const input = openInput(opening, index);
  const format = await formatOf(input, file);
  if (format === MPEG_TS) return readTransportStream(opening);
  if ((format === MP4 || format === QTFF) && !header) throw cutShort(file.name);
  return {
    ...(await readMovie(opening, input, index)),
    recordedAt: header?.createdAt ?? null,
    timecode: header ? await readTimecode(file, header) : undefined,
  };
}

/** With a `focus`, only that span may be read, and a long MP4's index takes far less memory. */
export async function readRecording(host: Host, file: OpenFile, focus?: Span): Promise<Recording> {
  const steps = [(): void => file.release()];
  const close = (): void =>
    steps
      .splice(0)
      .reverse()
      .forEach((step) => step());
  try {
    const contents = await readContents({ host, file, onClose: (step) => steps.push(step) }, focus);
    const { periods } = contents;
    const notes = [...contents.notes];
    if (periods.some(({ isInterlaced }) => isInterlaced)) notes.push({ code: 'interlaced' });
    const [{ width, height }, durationMs] = [periods[0], periods.at(-1)!.endMs];
    return { ...contents, notes, name: file.name, file, width, height, durationMs, close };
  } catch (error) {
    close();
    throw asReadError(error, file.name);
  }
}

export const openRecording = async (host: Host, uri: string, focus?: Span): Promise<Recording> =>
  readRecording(host, await host.openFile(uri), focus);

export async function withRecording<T>(
  host: Host,
  uri: string,
  work: (recording: Recording) => Promise<T>,
  focus?: Span,
): Promise<T> {
  const recording = await openRecording(host, uri, focus);
  try {
    return await work(recording);
  } finally {
    recording.close();
  }
}
