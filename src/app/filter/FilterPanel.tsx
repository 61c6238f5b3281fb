import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf, ofTeam, TEAMS, type Team } from '../../core/score/state';
import { Button } from '../components/Button';
import { Choice } from '../components/Chip';
import { Caption } from '../components/Text';
import { useRoutes } from '../routes';
import { setFilter, useFilter } from '../state/filter';
import { currentProject, edit, useProject } from '../state/project';
import { TagChip } from '../tags';
import { SPACE } from '../theme';
import { fromOtherSide, markOptions, scoreOptions } from './options';

/** The chips that set the open project's filter. It has no frame, and does not scroll. */
export function FilterPanel({ onLeave }: { readonly onLeave?: () => void }): ReactElement {
  const navigation = useRoutes();
  const project = useProject();
  const { filter, label } = useFilter();
  const byScore = scoreOptions(project, filter);
  const names = namesOf(project.score);
  const toScore = (): void => {
    onLeave?.();
    navigation.navigate('Score');
  };
  // However many tags there are, the coach's first question stays in the first line.
  const lines = [[...byScore.slice(0, 1), ...markOptions(project, filter)], byScore.slice(1)];
  return (
    <View style={styles.panel}>
      <View role="group" aria-label="Filters">
        {lines.map((options, line) => (
          <View key={line} style={styles.chips}>
            {options.map(({ key, label: words, isOn, toggled }) => (
              <TagChip
                key={key}
                label={words}
                checked={isOn}
                onPress={() => setFilter(toggled, label)}
              />
            ))}
          </View>
        ))}
      </View>
      {byScore.length ? (
        <View style={styles.row}>
          <Caption>Our team</Caption>
          <View style={styles.fill}>
            <Choice
              compact
              label="Our team"
              options={TEAMS.map((value) => ({ value, label: ofTeam(names, value) }))}
              value={project.ourTeam}
              onChange={chooseOurTeam}
            />
          </View>
        </View>
      ) : (
        <View style={styles.row}>
          <Caption style={styles.fill}>
            Won, lost, serving, receiving and sets need the score.
          </Caption>
          <Button kind="quiet" label="Add the score" onPress={toScore} />
        </View>
      )}
    </View>
  );
}

function chooseOurTeam(ourTeam: Team): void {
  if (ourTeam === currentProject().ourTeam) return;
  edit((project) => ({ ...project, ourTeam }), 'the choice of your team');
  const { filter, label } = useFilter.getState();
  setFilter(fromOtherSide(filter), label);
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  fill: { flex: 1 },
});
