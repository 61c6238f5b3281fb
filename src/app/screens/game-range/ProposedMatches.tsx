import Merge from 'lucide-react-native/icons/merge';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import {
  joinWithPrevious,
  type MatchProposal,
  type ProposedMatch,
} from '../../../core/matches/propose';
import { byStart, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Still } from '../../components/Still';
import { Caption, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { makeStyles, RADIUS, SPACE, TARGET } from '../../theme';
import { useAction } from '../../use-action';
import { acceptMatches } from './accept-matches';

interface Props {
  readonly proposal: MatchProposal;
  /** Shows a moment of the recording, so that the user can check it. */
  readonly onSeek: (timeMs: number) => void;
  /** Of its button. A screen has only one that is `primary`. */
  readonly kind: 'primary' | 'outline';
  readonly onAccepted?: () => void;
}

const PICTURE_HEIGHT = 45;

const timesOf = ({ startMs, endMs }: Span): string =>
  i18n.t('From {start} to {end}', { start: formatTime(startMs), end: formatTime(endMs) });

export const headlineOf = ({ matches }: MatchProposal): string =>
  matches.length > 1
    ? i18n.t('This looks like {count, plural, one {# match} other {# matches}}', {
        count: matches.length,
      })
    : i18n.t('This includes a warm-up');

/** The matches and warm-ups of a recording, in order, and the one button that accepts them. */
export function ProposedMatches({ proposal, onSeek, kind, onAccepted }: Props): ReactElement {
  const styles = useStyles();
  const { busy, run } = useAction();
  // Each join is held by where its later match starts, so a changed proposal never takes the wrong one.
  const [joins, setJoins] = useState<readonly number[]>([]);
  const shown = joins.reduce(joinWithPrevious, proposal);
  const { matches, warmUps } = shown;
  const stretches: (Span | ProposedMatch)[] = [...matches, ...warmUps].sort(byStart);

  return (
    <View style={styles.group}>
      <View>
        {stretches.map((stretch) => {
          if (!('rallyCount' in stretch)) {
            return (
              <Stretch
                key={stretch.startMs}
                label={i18n.t('Warm-up')}
                span={stretch}
                onSeek={onSeek}
              />
            );
          }
          const index = matches.indexOf(stretch);
          const label = i18n.t(
            'Match {number} · {count, plural, one {# rally} other {# rallies}}',
            { number: index + 1, count: stretch.rallyCount },
          );
          return (
            <Fragment key={stretch.startMs}>
              <Stretch label={label} span={stretch} onSeek={onSeek} isMatch />
              {index > 0 && (
                <Button
                  kind="quiet"
                  icon={Merge}
                  label={i18n.t('This is still match {number}', { number: index })}
                  style={styles.join}
                  onPress={() => setJoins([...joins, stretch.startMs])}
                />
              )}
            </Fragment>
          );
        })}
      </View>
      {joins.length > 0 && (
        <Button label={i18n.t('Separate them again')} onPress={() => setJoins([])} />
      )}
      <Button
        kind={kind}
        label={
          matches.length > 1
            ? i18n.t('Make {count, plural, one {# project} other {# projects}}', {
                count: matches.length,
              })
            : i18n.t('Keep only the match')
        }
        busy={busy}
        onPress={() => run(() => acceptMatches(shown).then(onAccepted))}
      />
      <Caption>
        {i18n.t('The recording stays whole, and you can move any match’s start or end later.')}
      </Caption>
    </View>
  );
}

interface StretchProps extends Pick<Props, 'onSeek'> {
  readonly label: string;
  readonly span: Span;
  readonly isMatch?: boolean;
}

function Stretch({ label, span, isMatch, onSeek }: StretchProps): ReactElement {
  const styles = useStyles();
  const sources = useProject((project) => project.sources);
  const middleMs = Math.floor((span.startMs + span.endMs) / 2);
  return (
    <Pressable
      role="button"
      onPress={() => onSeek(span.startMs)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Still
        sources={sources}
        timeMs={middleMs}
        height={PICTURE_HEIGHT}
        style={[styles.picture, !isMatch && styles.faint]}
      />
      <View style={styles.words}>
        <Text variant="label" colour={isMatch ? 'text' : 'textMuted'}>
          {label}
        </Text>
        <Caption>{timesOf(span)}</Caption>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colours) => ({
  group: { gap: SPACE.m },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.m,
  },
  pressed: { backgroundColor: colours.fill },
  picture: { aspectRatio: 16 / 9, borderRadius: RADIUS.s, overflow: 'hidden' },
  faint: { opacity: 0.4 },
  words: { flex: 1 },
  join: { alignSelf: 'flex-end' },
}));
