import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../core/i18n';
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

interface Props {
  /** Called before it leads to another screen. */
  readonly onLeave?: () => void;
}

/** The chips that set the open project's filter. It has no frame, and does not scroll. */
export function FilterPanel({ onLeave }: Props): ReactElement {
  const project = useProject();
  const filter = useFilter((state) => state.filter);
  const byScore = scoreOptions(project, filter);
  // However many tags there are, the coach's first question stays in the first line.
  const lines = [[...byScore.slice(0, 1), ...markOptions(project, filter)], byScore.slice(1)];
  return (
    <View style={styles.panel}>
      <View role="group" aria-label={i18n.t('Filters')}>
        {lines.map((options, line) => (
          <View key={line} style={styles.chips}>
            {options.map(({ key, label, isOn }) => (
              <OptionChip key={key} id={key} label={label} isOn={isOn} />
            ))}
          </View>
        ))}
      </View>
      {byScore.length ? <OurTeam /> : <NoScore onLeave={onLeave} />}
    </View>
  );
}

/** It looks its option up when it is tapped, so that a tap draws only the chips that it changes. */
const OptionChip = memo(function OptionChip(props: { id: string; label: string; isOn: boolean }) {
  function toggle(): void {
    const { filter, label } = useFilter.getState();
    const option = [markOptions, scoreOptions]
      .flatMap((optionsOf) => optionsOf(currentProject(), filter))
      .find(({ key }) => key === props.id);
    if (option) setFilter(option.toggled, label);
  }
  return <TagChip label={props.label} checked={props.isOn} onPress={toggle} />;
});

const OurTeam = memo(function OurTeam(): ReactElement {
  const names = namesOf(useProject((project) => project.score));
  const ourTeam = useProject((project) => project.ourTeam);
  return (
    <View style={styles.row}>
      <Caption>{i18n.t('Our team')}</Caption>
      <View style={styles.fill}>
        <Choice
          compact
          label={i18n.t('Our team')}
          options={TEAMS.map((value) => ({ value, label: ofTeam(names, value) }))}
          value={ourTeam}
          onChange={chooseOurTeam}
        />
      </View>
    </View>
  );
});

function NoScore({ onLeave }: Props): ReactElement {
  const navigation = useRoutes();
  const toScore = (): void => {
    onLeave?.();
    navigation.navigate('Score');
  };
  return (
    <View style={styles.row}>
      <Caption style={styles.fill}>
        {i18n.t('Won, lost, serving, receiving and sets need the score.')}
      </Caption>
      <Button kind="quiet" label={i18n.t('Add the score')} onPress={toScore} />
    </View>
  );
}

function chooseOurTeam(ourTeam: Team): void {
  if (ourTeam === currentProject().ourTeam) return;
  edit((project) => ({ ...project, ourTeam }), i18n.t('Choosing your team'));
  const { filter, label } = useFilter.getState();
  setFilter(fromOtherSide(filter), label);
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  fill: { flex: 1 },
});
