import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { rallyNumbers } from '../../../core/reel/entries';
import { formatTime } from '../../../core/time';
import { Dialog } from '../../components/Dialog';
import { Failure } from '../../components/Failure';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption } from '../../components/Text';
import { outputs } from '../../platform/outputs';
import { currentProject } from '../../state/project';
import { writeClip } from '../../state/share-clip';
import type { WrittenFile } from '../../state/write-reels';
import { makeStyles, SPACE } from '../../theme';
import { GalleryButton, SaveButton, ShareButton, useCanShare } from './Deliver';
import { FilePlayer } from './FilePlayer';

interface Props {
  /** A clip of the open project. */
  readonly clipId: string;
  readonly onClose: () => void;
}

type Making =
  | { readonly status: 'writing'; readonly share: number }
  | { readonly status: 'ready'; readonly file: WrittenFile }
  | { readonly status: 'failed'; readonly error: unknown };

/** The most of the window's height that the clip takes, which leaves room for the buttons. */
const PICTURE_SHARE = 0.36;

/**
 * Makes a video of one rally, plays it, and offers to send it. Mount it to show it, as a `Dialog`.
 * Sending takes a tap of its own, since a browser opens its share sheet only in answer to one.
 */
export function ShareRally({ clipId, onClose }: Props): ReactElement {
  const styles = useStyles();
  const [project] = useState(currentProject);
  const [making, setMaking] = useState<Making>({ status: 'writing', share: 0 });
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const shareable = useCanShare(1);
  const height = Math.min(252, useWindowDimensions().height * PICTURE_SHARE);

  useEffect(() => {
    const work = new AbortController();
    const show = (next: Making): unknown => work.signal.aborted || setMaking(next);
    writeClip(project, clipId, {
      signal: work.signal,
      onProgress: ({ share }) => show({ status: 'writing', share }),
    }).then(
      (file) => show({ status: 'ready', file }),
      (error: unknown) => show({ status: 'failed', error }),
    );
    return () => work.abort();
  }, [project, clipId]);

  const number = rallyNumbers(project).get(clipId);
  const title = number ? i18n.t('Share rally {number}', { number }) : i18n.t('Share this clip');
  if (making.status === 'failed') {
    return (
      <Dialog title={title} onClose={onClose}>
        <Failure error={making.error} />
      </Dialog>
    );
  }
  const file = making.status === 'ready' ? making.file : null;
  const targets = file ? [file.target] : [];
  return (
    <Dialog title={title} onClose={onClose}>
      {making.status === 'ready' ? (
        <FilePlayer target={making.file.target} style={{ height }} />
      ) : (
        <View style={[styles.waiting, { height }]}>
          <ProgressBar label={i18n.t('Making the clip')} share={making.share} />
        </View>
      )}
      <Caption role="status" aria-live="polite">
        {savedAs
          ? i18n.t('Saved as “{name}”.', { name: savedAs })
          : file
            ? `${formatTime(file.durationMs)} · ${formatBytes(file.bytes)}`
            : i18n.t('Making the clip…')}
      </Caption>
      {shareable && <ShareButton label={i18n.t('Send')} targets={targets} />}
      <SaveButton
        primary={shareable === false}
        save={file && (() => outputs.finish(file.target).then(setSavedAs))}
      />
      <GalleryButton targets={targets} />
    </Dialog>
  );
}

const useStyles = makeStyles((colours) => ({
  waiting: { justifyContent: 'center', padding: SPACE.xxl, backgroundColor: colours.video },
}));
