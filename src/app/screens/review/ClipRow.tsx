import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { Clip } from '../../../core/project';
import { lengthOf } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { isInReel, isPossible, needsReview, playSpan } from '../../../core/timeline/clip';
import { IconButton } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { tagsInWords } from '../../tags';
import { makeStyles, RADIUS, SPACE, useColours } from '../../theme';
import { judgeInList, toggleStarOf } from './edits';
import { historyOf, timesOf, titleOf, warningOf, type PointText } from './row-text';
import { useSession, useSessionState, useThreshold } from './use-session';

/** The point's words are given one by one, so that a row whose words stay is not drawn again. */
export interface RowData extends Partial<PointText> {
  readonly clip: Clip;
  /** Its place among the match's rallies, whatever the filter. Only a rally has one. */
  readonly number: number | undefined;
}

const PICTURE = { width: 72, height: 42 };

/** Rows are all of one height, so that none moves when another's words change. */
export const rowHeightAt = (fontScale: number): number =>
  Math.ceil(12 + 38 * Math.max(1, fontScale));

export const ClipRow = memo(function ClipRow(props: RowData): ReactElement {
  const { clip, number, score, winner, colour, set } = props;
  const styles = useStyles();
  const { flagText, textMuted } = useColours();
  const session = useSession();
  const threshold = useThreshold();
  const selected = useSessionState((state) => state.selectedId === clip.id);
  const inReel = useProject((project) => isInReel(project, clip));
  const doubtful = needsReview(clip, threshold);
  const play = playSpan(clip);
  return (
    <View testID="clip" style={[styles.row, selected && styles.selected]}>
      <Pressable
        role="button"
        aria-current={selected}
        accessibilityState={{ selected }}
        onPress={() => session.open(clip)}
        style={({ pressed }) => [styles.press, pressed && styles.pressed]}
      >
        <View>
          <Still
            sources={session.player.sources}
            timeMs={Math.round(play.startMs + lengthOf(play) / 2)}
            height={PICTURE.height}
            style={[styles.picture, !inReel && styles.faded]}
          />
          {score && (
            <Text variant="tag" colour="onVideo" maxFontSizeMultiplier={1.2} style={styles.number}>
              {number}
            </Text>
          )}
        </View>
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="label" colour={inReel ? 'text' : 'textMuted'} numberOfLines={1}>
              {score ?? titleOf(clip, number)}
            </Text>
            {colour && <View style={[styles.dot, { backgroundColor: colour }]} />}
            {winner && (
              <Caption colour="text" numberOfLines={1} style={styles.shrinks}>
                {winner}
              </Caption>
            )}
            {doubtful && clip.kept && (
              <Flag size={14} color={flagText} fill={flagText} aria-hidden />
            )}
            {clip.note !== '' && (
              <View role="img" aria-label={i18n.t('Has a note')}>
                <MessageSquareText size={14} color={textMuted} aria-hidden />
              </View>
            )}
          </View>
          <Details clip={clip} set={set} doubtful={doubtful} />
        </View>
      </Pressable>
      {isPossible(clip) && <Verdicts clip={clip} />}
      {number !== undefined && (
        <IconButton
          icon={Star}
          label={
            clip.starred
              ? i18n.t('Unstar rally {number}', { number })
              : i18n.t('Star rally {number}', { number })
          }
          colour={clip.starred ? 'star' : 'outline'}
          filled={clip.starred}
          onPress={() => toggleStarOf(clip)}
        />
      )}
    </View>
  );
});

/**
 * The second line, with what matters most first, since its end may be cut off. It is the only part
 * of a row that is drawn again while a slider or a handle is dragged.
 */
function Details(props: { clip: Clip; set: string | undefined; doubtful: boolean }): ReactElement {
  const { clip, set, doubtful } = props;
  const threshold = useThreshold();
  const warning = useProject((project) => warningOf(project, clip, threshold));
  const times = useProject((project) => timesOf(project, clip));
  const leading = [warning, tagsInWords(clip)].filter(Boolean).join(' · ');
  const rest = [set, times, historyOf(clip)].filter(Boolean).join(' · ');
  return (
    <Caption numberOfLines={1}>
      {leading !== '' && <Caption colour={doubtful ? 'flagText' : 'text'}>{leading} · </Caption>}
      {rest}
    </Caption>
  );
}

function Verdicts({ clip }: { readonly clip: Clip }): ReactElement {
  const time = formatTime(playSpan(clip).startMs);
  return (
    <>
      <IconButton
        icon={X}
        label={i18n.t('Dismiss the possible rally at {time}', { time })}
        onPress={() => judgeInList(clip, 'dismiss')}
      />
      <IconButton
        icon={Check}
        colour="accentText"
        label={i18n.t('Accept the possible rally at {time}', { time })}
        onPress={() => judgeInList(clip, 'accept')}
      />
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.xs,
    borderRadius: RADIUS.m,
  },
  selected: { backgroundColor: colours.fill },
  press: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.s,
  },
  pressed: { opacity: 0.6 },
  picture: { width: PICTURE.width, borderRadius: RADIUS.s },
  faded: { opacity: 0.4 },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xs,
    overflow: 'hidden',
    borderTopRightRadius: RADIUS.s,
    borderBottomLeftRadius: RADIUS.s,
    backgroundColor: colours.scrim,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1, flexBasis: 0, flexGrow: 1 },
  dot: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs },
}));
