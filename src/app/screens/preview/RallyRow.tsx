import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecimal } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import type { Clip, Project } from '../../../core/project';
import { rallyNumbers } from '../../../core/reel/entries';
import { lengthOf, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { playSpan } from '../../../core/timeline/clip';
import { effectiveSpans } from '../../../core/timeline/cut';
import { onKeys } from '../../components/keyboard';
import { useRowStyles } from '../../components/NumberedList';
import { Pressable } from '../../components/Pressable';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { entryIn, useAtPlayhead, type ReelPlayer } from '../../player/reel';
import { TagLine } from '../../tags';
import { LINE, makeStyles, RADIUS, SPACE, TARGET, useColours } from '../../theme';

interface Props {
  readonly player: ReelPlayer;
  readonly project: Project;
  readonly clip: Clip;
  /** Of the rally in the reel. Without it, the rally's own with its padding. */
  readonly lengthMs?: number;
  /** Without it, where the rally begins in its match. */
  readonly detail?: string;
  /** Its recording cannot be read now. */
  readonly isMissing?: boolean;
  /** Without it, the row has no box to tick. `only` makes it one of a group. */
  readonly tick?: { readonly on: boolean; readonly only?: boolean; readonly onPress: () => void };
  readonly onPlay: () => void;
  /** At the row's end. */
  readonly children?: ReactNode;
}

const PICTURE = { width: 80, height: 45 };

interface Facts {
  readonly numbers: ReadonlyMap<string, number>;
  readonly padded: ReadonlyMap<string, Span>;
}
const known = new WeakMap<Project, Facts>();

function factsOf(project: Project): Facts {
  const facts = known.get(project) ?? {
    numbers: rallyNumbers(project),
    padded: effectiveSpans(project),
  };
  known.set(project, facts);
  return facts;
}

export const rallyNumberOf = (project: Project, clip: Clip): number =>
  factsOf(project).numbers.get(clip.id) ?? 0;

export const rallyNameOf = (project: Project, clip: Clip): string =>
  i18n.t('Rally {number} of {match}', {
    number: rallyNumberOf(project, clip),
    match: project.name,
  });

/** A rally of any match, in a list beside a reel's player. A tap plays it. */
export function RallyRow(props: Props): ReactElement {
  const { player, project, clip, detail, isMissing, tick, onPlay, children } = props;
  const [styles, rows, colours] = [useStyles(), useRowStyles(), useColours()];
  const current = useAtPlayhead(player, (plan, reelMs) => {
    const entry = entryIn(plan, reelMs);
    return entry?.clipId === clip.id && entry.projectId === project.id;
  });
  const play = playSpan(clip);
  const padded = factsOf(project).padded.get(clip.id) ?? play;
  const lengthMs = props.lengthMs ?? lengthOf(padded);
  const number = rallyNumberOf(project, clip);
  return (
    <View testID="stop" style={[rows.row, styles.row, current && rows.current]}>
      <Pressable
        role="button"
        aria-current={current}
        accessibilityState={{ selected: current }}
        disabled={isMissing}
        onPress={onPlay}
        style={({ pressed }) => [styles.body, pressed && rows.pressed]}
      >
        <Still
          sources={isMissing ? null : project.sources}
          timeMs={Math.floor((play.startMs + play.endMs) / 2)}
          height={PICTURE.height}
          style={styles.picture}
        />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {i18n.t('Rally {number}', { number })}
            </Text>
            <Caption>
              {i18n.t('{seconds} s', { seconds: formatDecimal(lengthMs / 1000, 1) })}
            </Caption>
            {clip.starred && (
              <View role="img" aria-label={i18n.t({ id: 'Starred (a rally)', message: 'Starred' })}>
                <Star size={14} color={colours.star} fill={colours.star} aria-hidden />
              </View>
            )}
          </View>
          <Caption numberOfLines={1} colour={isMissing ? 'flagText' : 'textMuted'}>
            {detail ?? i18n.t('From {time} in the match', { time: formatTime(padded.startMs) })}
          </Caption>
          <TagLine clip={clip} />
        </View>
      </Pressable>
      {tick && (
        <Pressable
          role={tick.only ? 'radio' : 'checkbox'}
          aria-checked={tick.on}
          aria-label={rallyNameOf(project, clip)}
          onPress={tick.onPress}
          {...onKeys({ ' ': tick.onPress })}
          style={({ pressed }) => [styles.target, pressed && rows.pressed]}
        >
          <View style={[styles.box, tick.on && styles.ticked]}>
            {tick.on && <Check size={16} strokeWidth={3} color={colours.background} aria-hidden />}
          </View>
        </Pressable>
      )}
      {children}
    </View>
  );
}

export const ROW_HEIGHT = 68;

const useStyles = makeStyles((colours) => ({
  row: { minHeight: ROW_HEIGHT, paddingRight: SPACE.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.m,
  },
  picture: { width: PICTURE.width, borderRadius: RADIUS.s },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  name: { flexShrink: 1 },
  target: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: LINE.thick,
    borderColor: colours.outline,
  },
  ticked: { borderColor: colours.text, backgroundColor: colours.text },
}));
