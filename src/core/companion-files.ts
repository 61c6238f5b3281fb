// Beside each recording, cameras write files that are no part of the match: a small copy for their
// phone app (a proxy), a thumbnail, flight data. Selecting a whole card selects those too.
import type { Message } from './messages';
import type { SourceFile } from './source';

interface Named {
  readonly name: string;
}

/** Thumbnails, photos, separate sound, subtitles, card indexes, and what file managers leave. */
const NOT_VIDEO =
  /\.(thm|scr|jpe?g|png|heic|dng|gpr|wav|aac|srt|xml|xmp|aae|bim|cpi|mpl|bdm|moi|modd|moff)$|^\._|^(\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
/** DJI; GoPro and Insta360; Garmin; Yi. */
const PROXY_EXTENSION = /\.(lrf|lrv|glv|sec)$/i;
/** Insta360's LRV_ prefix; Sony's C0001S03; and the suffixes of Canon, Yi and editing programs. */
const PROXY_MARK = /^(PRO_)?LRV_|S0\d$|[_ .-](proxy|thm|p)$/i;
/** A proxy and its original start and stop a few frames apart. */
const TOLERANCE_MS = 2000;

const stemOf = (name: string): string => name.replace(/\.[^.]*$/, '');

/** What a recording's name has in common with its proxy's. GL010001 belongs to GX010001. */
const takeOf = ({ name }: Named): string =>
  stemOf(name)
    .replace(/^(?:PRO_)?(?:LRV|VID)_(\d{8}_\d{6})_\d\d_/i, '$1_')
    .replace(PROXY_MARK, '')
    .replace(/^G[HXLS](?=\d{6}$)/i, 'G')
    .toLowerCase();

const proxyNote = ({ name }: Named, original: Named): Message => ({
  id: 'skippedProxy',
  name,
  original: original.name,
});

/** Says why a file is skipped, where its name is enough to tell. A file on its own never is. */
export function skippedByName(file: Named, all: readonly Named[]): Message | null {
  const videos = all.filter(({ name }) => !NOT_VIDEO.test(name));
  if (videos.length && NOT_VIDEO.test(file.name)) {
    return { id: 'skippedNotVideo', name: file.name };
  }
  if (!PROXY_EXTENSION.test(file.name)) return null;
  const original = videos.find(
    (other) => !PROXY_EXTENSION.test(other.name) && takeOf(other) === takeOf(file),
  );
  return original ? proxyNote(file, original) : null;
}

function isProxyOf(file: SourceFile, other: SourceFile): boolean {
  const isSmaller = file.width * file.height < other.width * other.height;
  if (!isSmaller || Math.abs(file.durationMs - other.durationMs) > TOLERANCE_MS) return false;
  const isSameTake = takeOf(file) === takeOf(other);
  if (isSameTake && PROXY_MARK.test(stemOf(file.name))) return true;
  if (file.recordedAt === null || other.recordedAt === null) return isSameTake;
  return Math.abs(file.recordedAt - other.recordedAt) <= TOLERANCE_MS;
}

/** Says why a file is skipped, where another shows the same minutes in a larger picture. */
export function skippedAsProxy(file: SourceFile, all: readonly SourceFile[]): Message | null {
  const original = all.find((other) => isProxyOf(file, other));
  return original ? proxyNote(file, original) : null;
}
