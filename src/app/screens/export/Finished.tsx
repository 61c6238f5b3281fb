import Film from 'lucide-react-native/icons/film';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { word } from '../../../core/messages';
import { wordReelDamage } from '../../../core/reel/damage';
import { formatTime } from '../../../core/time';
import { Beside } from '../../components/Beside';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Heading, Text } from '../../components/Text';
import { outputs } from '../../platform/outputs';
import { startAt } from '../../routes';
import { saveReels, targetsOf, type WrittenReels } from '../../state/export-job';
import type { WrittenFile } from '../../state/write-reels';
import { SPACE, useLayout } from '../../theme';
import { PanelFooter, PanelScroll } from '../preview/Panel';
import { GalleryButton, SaveButton, ShareButton, useCanShare } from './Deliver';
import { FilePlayer } from './FilePlayer';

interface Props {
  readonly written: WrittenReels;
  readonly onAgain: () => void;
}

/** The most of an upright phone's height that the picture takes. */
const PICTURE_SHARE = 0.45;

const factsOf = (files: readonly WrittenFile[]): string => {
  const total = (key: 'durationMs' | 'bytes'): number =>
    files.reduce((sum, file) => sum + file[key], 0);
  return `${formatTime(total('durationMs'))} · ${formatBytes(total('bytes'))}`;
};

function whereSaved({ files, savedAs }: WrittenReels): string {
  if (files.length === 1)
    return savedAs === null
      ? i18n.t('It is not saved yet.')
      : i18n.t('Saved as “{name}”.', { name: savedAs });
  if (savedAs === null) return i18n.t('They are not saved yet.');
  return savedAs
    ? i18n.t('Saved in the folder “{name}”.', { name: savedAs })
    : i18n.t('They are saved.');
}

/** Plays the very file that was written, before it is shared. */
export function Finished({ written: made, onAgain }: Props): ReactElement {
  const [written, setWritten] = useState(made);
  const [playing, setPlaying] = useState(0);
  const { wide } = useLayout();
  const window = useWindowDimensions();
  const { files, savedAs } = written;
  const shareable = useCanShare(files.length);
  const file = files[playing];
  if (!file) return <></>;

  const height = Math.min((window.width * file.height) / file.width, window.height * PICTURE_SHARE);
  const damage = wordReelDamage(
    written.order.projects,
    files.flatMap(({ damaged }) => damaged ?? []),
  );
  const [targets, isOne] = [targetsOf(written), files.length === 1];
  return (
    <Beside player={<FilePlayer target={file.target} style={wide ? styles.fill : { height }} />}>
      <PanelScroll>
        <View style={styles.words}>
          <Heading variant="title">
            {isOne ? i18n.t('Your reel is ready') : i18n.t('Your clips are ready')}
          </Heading>
          <Text variant="label">
            {factsOf(files)} ·{' '}
            {isOne
              ? `${file.width} × ${file.height}`
              : i18n.t('{count, plural, one {# file} other {# files}}', { count: files.length })}
          </Text>
          <Text colour="textMuted">{whereSaved(written)}</Text>
        </View>
        {damage && <Notice tone="warning" message={damage} />}
        {file.notFastBecause !== null && (
          <Notice
            message={i18n.t('It was exported the ordinary way. {reason}', {
              reason: word(file.notFastBecause),
            })}
          />
        )}
        {shareable === false && (
          <Notice
            message={i18n.t(
              'There is no share sheet here. To send a video, attach its file to a chat or an email.',
            )}
          />
        )}
        <GalleryButton targets={targets} />
        {!isOne && (
          <View>
            {files.map((each, index) => (
              <Row
                key={each.target.uri}
                icon={index === playing ? Play : Film}
                colour={index === playing ? 'accentText' : 'text'}
                label={each.target.name}
                hint={factsOf([each])}
                onPress={() => setPlaying(index)}
              />
            ))}
          </View>
        )}
      </PanelScroll>
      <PanelFooter>
        {(savedAs === null || outputs.isDownload?.(file.target)) && (
          <SaveButton
            primary={shareable === false && savedAs === null}
            save={() => saveReels(written).then(setWritten)}
          />
        )}
        <View style={styles.line}>
          <Button label={i18n.t('More exports')} onPress={onAgain} />
          <View style={styles.fill}>
            {shareable && <ShareButton label={i18n.t('Share')} targets={targets} />}
            {shareable === false && savedAs !== null && (
              <Button kind="primary" label={i18n.t('Done')} onPress={() => startAt()} />
            )}
          </View>
        </View>
      </PanelFooter>
    </Beside>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { gap: SPACE.xs, paddingTop: SPACE.s },
  line: { flexDirection: 'row', gap: SPACE.s },
});
