import type { ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../core/i18n';
import { convertAdvice } from '../../core/messages/recording-notes';
import { piecesOf, type SourceFile } from '../../core/source';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useRoutes } from '../routes';
import { makeStyles, SPACE } from '../theme';
import type { Player } from './player';
import { usePlayerState } from './use-player';

interface Props {
  readonly player: Player;
  /** The one that failed, if the player's clock is not the open match's. */
  readonly file?: SourceFile;
  readonly onFind?: () => void;
}

function fileAtPlayhead({ sources, timeMs }: Player): SourceFile {
  const [piece] = piecesOf(sources, { startMs: timeMs, endMs: timeMs + 1 });
  return piece?.file ?? sources[0];
}

/** Says that the recording cannot be played, and what to try. Nothing while it can. */
export function PlayerFailure({ player, file, onFind }: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useRoutes();
  const failed = usePlayerState(player, (state) => state.failed);
  if (!failed) return null;
  return (
    <View role="alert" style={styles.failure}>
      <Text colour="onVideo" style={styles.centred}>
        {i18n.t(
          'The recording cannot be played here. It may be damaged at this point, or have been moved.',
        )}
      </Text>
      <Text variant="caption" colour="onVideo" style={styles.centred}>
        {convertAdvice((file ?? fileAtPlayhead(player)).name)}
      </Text>
      <View style={styles.remedies}>
        <Button label={i18n.t('Try again')} style={styles.remedy} onPress={() => player.retry()} />
        <Button
          label={i18n.t('Find the file')}
          style={styles.remedy}
          onPress={onFind ?? (() => navigation.navigate('Relink'))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  failure: { alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  centred: { textAlign: 'center' },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
  remedy: { backgroundColor: colours.surface },
}));
