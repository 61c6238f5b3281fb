import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SetScore } from '../../../core/score/score';
import { ofTeam, TEAMS } from '../../../core/score/state';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACE } from '../../theme';
import { TeamDot } from './Figure';
import { useStatsScope } from './scope';

/** The match as a scoreboard has it: a line for each team, and a column for each set. */
export function Result({ sets }: { readonly sets: readonly SetScore[] }): ReactElement {
  const { names } = useStatsScope();
  return (
    <Card style={styles.card}>
      {TEAMS.map((team) => (
        <View key={team} style={styles.team}>
          <TeamDot team={team} />
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {ofTeam(names, team)}
          </Text>
          {sets.map(({ number, outcome, winner }) => (
            <Text
              key={number}
              variant={winner === team ? 'heading' : 'body'}
              colour={winner === team ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
              style={styles.points}
            >
              {ofTeam(outcome, team)}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  team: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingHorizontal: SPACE.s },
  points: { width: 36, textAlign: 'center' },
});
