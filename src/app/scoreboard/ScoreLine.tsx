import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatPair } from '../../core/format';
import { i18n } from '../../core/i18n';
import { standingsOf } from '../../core/score/board';
import { hasScore } from '../../core/score/score';
import { namesOf, ofTeam, type Team } from '../../core/score/state';
import { firstIndex } from '../../core/span';
import { Text } from '../components/Text';
import { usePlayerState, type Player } from '../player';
import { useProject } from '../state/project';
import { LINE, makeStyles, RADIUS, SPACE } from '../theme';
import { describeScore } from './describe-score';

interface Props {
  readonly player: Player;
  /** Large enough to read across a room. */
  readonly large?: boolean;
}

/** The score at the playhead, in words that need not lie on the picture. Nothing without a score. */
export function ScoreLine({ player, large }: Props): ReactElement | null {
  const styles = useStyles();
  const project = useProject();
  const standings = useMemo(() => (hasScore(project) ? standingsOf(project) : []), [project]);
  const standing = usePlayerState(
    player,
    ({ timeMs }) => standings[firstIndex(standings, ({ fromMs }) => fromMs > timeMs) - 1]?.standing,
  );
  if (!standing) return null;
  const { points, setNumber } = standing;
  const names = namesOf(project.score);
  const words = large ? 'heading' : 'tag';
  const team = (which: Team): ReactElement => (
    <View style={[styles.team, which === 'B' && styles.mirrored]}>
      <Text variant={words} numberOfLines={1} style={styles.name}>
        {ofTeam(names, which)}
      </Text>
      <View style={[styles.swatch, { backgroundColor: ofTeam(project.score.colours, which) }]} />
    </View>
  );
  return (
    <View
      accessible
      role="img"
      testID="score-line"
      aria-label={describeScore(setNumber, names, points)}
      style={styles.line}
    >
      <Text
        variant={large ? 'body' : 'caption'}
        colour="textMuted"
        numberOfLines={1}
        style={styles.whole}
      >
        {i18n.t('Set {number}', { number: setNumber })}
      </Text>
      {team('A')}
      <Text variant={large ? 'bigFigure' : 'heading'} style={[styles.whole, styles.points]}>
        {formatPair(points)}
      </Text>
      {team('B')}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  team: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  mirrored: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  points: { fontVariant: ['tabular-nums'] },
  swatch: {
    width: 6,
    height: 16,
    borderRadius: RADIUS.pill,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
  },
}));
