import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatPair } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { nameSet } from '../../../core/messages/stats';
import { leadOf } from '../../../core/score/figures';
import type { SetScore } from '../../../core/score/score';
import { ofTeam, type Team } from '../../../core/score/state';
import { Card } from '../../components/Card';
import { Caption, Text } from '../../components/Text';
import { SPACE, useColours } from '../../theme';
import { Opener, TeamDot } from './Figure';
import { useStatsScope } from './scope';

/** The height of one point of lead. A lopsided match has a smaller one, so that no chart is taller than `most`. */
const HEIGHTS = { point: 10, most: 110 };
/** Room for the line's own width. */
const EDGE = 2;

const swingOf = (margins: readonly number[]): number =>
  Math.max(1, ...margins) - Math.min(-1, ...margins);

/** A chart for each set, all on one scale. */
export function LeadCharts({ sets }: { readonly sets: readonly SetScore[] }): ReactElement {
  const swing = Math.max(...sets.map((set) => swingOf(leadOf(set).margins)));
  const scale = Math.min(HEIGHTS.point, HEIGHTS.most / swing);
  return (
    <Card title={i18n.t('Who led')} style={styles.charts}>
      {sets.map((set) => (
        <LeadChart key={set.number} set={set} scale={scale} />
      ))}
    </Card>
  );
}

function LeadChart({
  set,
  scale,
}: {
  readonly set: SetScore;
  readonly scale: number;
}): ReactElement {
  const { outline, text } = useColours();
  const { shortNames, colours } = useStatsScope();
  const [width, setWidth] = useState(0);
  const { margins, rallies } = leadOf(set);

  const xOf = (point: number): number => (width * point) / Math.max(1, margins.length - 1);
  const [highest, height] = [Math.max(1, ...margins), scale * swingOf(margins) + 2 * EDGE];
  const yOf = (margin: number): number => EDGE + scale * (highest - margin);
  // A lead changes by one, so the line meets the level only at a point, and clamping cuts it exactly.
  const through = (values: readonly number[]): string =>
    values.map((margin, point) => `${xOf(point)} ${yOf(margin)}`).join('L');
  const area = (clamp: (margin: number, level: number) => number): string =>
    `M0 ${yOf(0)}L${through(margins.map((margin) => clamp(margin, 0)))}L${width} ${yOf(0)}Z`;

  const led = (team: Team): string => {
    const most = team === 'A' ? Math.max(...margins) : -Math.min(...margins);
    const name = ofTeam(shortNames, team);
    return most > 0
      ? i18n.t('{team} led by up to {points}', { team: name, points: most })
      : i18n.t('{team} never led', { team: name });
  };
  const key = (team: Team): ReactElement => (
    <View style={styles.key}>
      <TeamDot team={team} />
      <Caption style={styles.words}>{led(team)}</Caption>
    </View>
  );
  return (
    <Opener
      tally={rallies}
      words={nameSet(set.number)}
      reading={`${formatPair(set.points)}, ${led('A')}, ${led('B')}`}
    >
      <Text variant="label">
        {nameSet(set.number)} · {formatPair(set.points)}
      </Text>
      {key('A')}
      <View
        aria-hidden
        style={[styles.chart, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          <Path d={area(Math.max)} fill={colours[0]} opacity={0.75} />
          <Path d={area(Math.min)} fill={colours[1]} opacity={0.75} />
          <Path d={`M0 ${yOf(0)}H${width}`} stroke={outline} />
          <Path
            d={`M${through(margins)}`}
            fill="none"
            stroke={text}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {key('B')}
    </Opener>
  );
}

const styles = StyleSheet.create({
  charts: { gap: SPACE.xl },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
  chart: { marginVertical: SPACE.xs, overflow: 'hidden' },
});
