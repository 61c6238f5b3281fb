import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { i18n } from '../../../core/i18n';
import { formatShare, formatWonOf } from '../../../core/messages/stats';
import type { Share, Tally } from '../../../core/score/figures';
import { ofTeam, type Team } from '../../../core/score/state';
import { Pressable } from '../../components/Pressable';
import { Caption, Text } from '../../components/Text';
import { LINE, makeStyles, RADIUS, SPACE, TARGET, useColours } from '../../theme';
import { useStatsScope } from './scope';

interface OpenerProps {
  readonly tally: Tally | null;
  /** Names its rallies in Review, and is read out before `reading`. */
  readonly words: string;
  readonly reading: string;
  /** Where the figure counts more points than it opens, as a share does. */
  readonly unchecked?: number;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Opens a figure's rallies. Beneath it, it tells of points that are unchecked or have no video. */
export function Opener(props: OpenerProps): ReactElement {
  const { tally, words, reading, unchecked = tally?.unchecked ?? 0, style, children } = props;
  const styles = useStyles();
  const { flagText } = useColours();
  const { open } = useStatsScope();
  const unfilmed = tally ? tally.count - tally.clipIds.length : 0;
  const doubt = unchecked
    ? i18n.t('{count, plural, one {# unchecked} other {# unchecked}}', { count: unchecked })
    : null;
  const gap = unfilmed
    ? i18n.t('{count, plural, one {# not filmed} other {# not filmed}}', { count: unfilmed })
    : null;
  return (
    <Pressable
      role="button"
      aria-label={`${words}: ${[reading, doubt, gap].filter(Boolean).join(', ')}`}
      disabled={!tally?.clipIds.length}
      onPress={() => tally && open(tally, words)}
      style={({ pressed }) => [styles.opener, style, pressed && styles.pressed]}
    >
      {children}
      {doubt && (
        <View style={styles.inline}>
          <Flag size={11} color={flagText} aria-hidden />
          <Caption colour="flagText" style={styles.note}>
            {doubt}
          </Caption>
        </View>
      )}
      {gap && <Caption style={styles.note}>{gap}</Caption>}
    </Pressable>
  );
}

interface Props extends Pick<OpenerProps, 'tally' | 'words' | 'unchecked'> {
  /** Its count, unless told otherwise. */
  readonly value?: string;
  readonly detail?: string;
}

/** A number in a table. */
export function Figure({
  tally,
  value = `${tally?.count ?? 0}`,
  detail,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Opener
      {...rest}
      tally={tally}
      reading={detail ? `${value}, ${detail}` : value}
      style={styles.figure}
    >
      <Text variant="heading">{value}</Text>
      {detail ? <Caption style={styles.note}>{detail}</Caption> : null}
    </Opener>
  );
}

/** It opens the rallies that were won. */
export const ShareFigure = ({
  share,
  words,
}: {
  readonly share: Share;
  readonly words: string;
}): ReactElement => (
  <Figure
    tally={share.won}
    words={words}
    value={formatShare(share)}
    detail={formatWonOf(share)}
    unchecked={share.won.unchecked + share.lost.unchecked}
  />
);

interface LineProps {
  readonly label?: string;
  readonly hint?: string;
  /** One for each column. */
  readonly children: ReactNode;
}

/** A line of a table: what it counts, and then its figures. */
export function Line({ label, hint, children }: LineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.label}>
        {label ? <Text variant="label">{label}</Text> : null}
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      {children}
    </View>
  );
}

export function TeamDot({ team }: { readonly team: Team }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: ofTeam(useStatsScope().colours, team) }]} />;
}

/** Heads a team's column. */
export function TeamHead({ team }: { readonly team: Team }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.inline, styles.head]}>
      <TeamDot team={team} />
      <Text variant="tag" numberOfLines={2} style={styles.name}>
        {ofTeam(useStatsScope().shortNames, team)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  opener: { minHeight: TARGET, borderRadius: RADIUS.m },
  pressed: { opacity: 0.6 },
  figure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.s,
    backgroundColor: colours.fill,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  note: { flexShrink: 1, fontSize: 12, lineHeight: 16, textAlign: 'center' },
  line: { flexDirection: 'row', gap: SPACE.s },
  label: { flex: 0.9, justifyContent: 'center' },
  head: { flex: 1, justifyContent: 'center' },
  name: { flexShrink: 1 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    borderWidth: LINE.thin,
    borderColor: colours.outline,
  },
}));
