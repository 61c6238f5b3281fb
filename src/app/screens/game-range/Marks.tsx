import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { Project } from '../../../core/project';
import { durationOf } from '../../../core/source';
import { lengthOf, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { playableSpans } from '../../../core/timeline/range';
import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { LINE, makeStyles, SPACE, TARGET, useLayout } from '../../theme';

export type Edge = keyof Span;

interface Props {
  readonly span: Span;
  readonly onMark: (edge: Edge) => void;
  readonly onSeek: (timeMs: number) => void;
}

const endsOf = ({ startMs, endMs }: Span) =>
  [
    {
      edge: 'startMs',
      icon: ArrowLeftToLine,
      mark: i18n.t('Mark start'),
      goTo: i18n.t('Go to the start, {time}', { time: formatTime(startMs) }),
    },
    {
      edge: 'endMs',
      icon: ArrowRightToLine,
      mark: i18n.t('Mark end'),
      goTo: i18n.t('Go to the end, {time}', { time: formatTime(endMs) }),
    },
  ] as const;

/** The two ends of a span, each with the button that moves it to the playhead. */
export function Marks({ span, onMark, onSeek }: Props): ReactElement {
  const styles = useStyles();
  const { short } = useLayout();
  return (
    <View style={styles.ends}>
      {endsOf(span).map(({ edge, icon, mark, goTo }) => (
        <View key={edge} style={styles.end}>
          <Pressable
            role="button"
            aria-label={goTo}
            onPress={() => onSeek(span[edge])}
            style={({ pressed }) => [styles.time, pressed && styles.pressed]}
          >
            <Text variant="heading">{formatTime(span[edge])}</Text>
          </Pressable>
          <Button icon={short ? undefined : icon} label={mark} onPress={() => onMark(edge)} />
        </View>
      ))}
    </View>
  );
}

/** On the scrubber: solid where the game will be analysed, and an outline for a section being marked. */
export function TrackMarks(props: { project: Project; draft: Span | null }): ReactElement {
  const { project, draft } = props;
  const styles = useStyles();
  const percent = 100 / durationOf(project.sources);
  const place = (span: Span): ViewStyle => ({
    left: `${span.startMs * percent}%`,
    width: `${lengthOf(span) * percent}%`,
  });
  return (
    <>
      {playableSpans(project).map((span) => (
        <View key={span.startMs} style={[styles.mark, styles.playable, place(span)]} />
      ))}
      {draft && lengthOf(draft) > 0 && <View style={[styles.mark, styles.draft, place(draft)]} />}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  end: { flexGrow: 1, flexBasis: 130 },
  time: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colours.fill },
  mark: { position: 'absolute', top: 0, bottom: 0 },
  playable: { backgroundColor: colours.kept },
  draft: { backgroundColor: colours.surface, borderWidth: LINE.thick, borderColor: colours.text },
}));
