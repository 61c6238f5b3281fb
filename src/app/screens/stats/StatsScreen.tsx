import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../../core/i18n';
import { describeProblem } from '../../../core/messages/set-problems';
import { describeUnchecked, nameSet } from '../../../core/messages/stats';
import type { Project } from '../../../core/project';
import { figuresOf, type Figures } from '../../../core/score/figures';
import { hasScore, type SetScore } from '../../../core/score/score';
import { playedSets } from '../../../core/score/stats';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Card';
import { Choice } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { useRoutes } from '../../routes';
import { setFilter } from '../../state/filter';
import { useProject } from '../../state/project';
import { SPACE } from '../../theme';
import { useNames, useShortNames } from '../score/set-up';
import { LeadCharts } from './LeadChart';
import { Result } from './Result';
import { StatsScopeContext, type StatsScope } from './scope';
import { Lengths, Runs, SetBySet, TeamsTable } from './Tables';

const LONGEST_NAME = 18;

/** It outlives the screen, so that someone who has looked at a figure's rallies comes back to the same set. */
const useChosenSet = create<{ projectId: string | null; setNumber: number | null }>(() => ({
  projectId: null,
  setNumber: null,
}));

export function StatsScreen(): ReactElement {
  return useProject(hasScore) ? <Statistics /> : <NoScore />;
}

/** Score may already lie beneath this screen, and is then gone back to. */
function useOpenScore(): () => void {
  const navigation = useRoutes();
  return () => navigation.navigate('Score', undefined, { pop: true });
}

function NoScore(): ReactElement {
  const footer = (
    <Button kind="primary" label={i18n.t('Set up the score')} onPress={useOpenScore()} />
  );
  return (
    <ProjectScreen title={i18n.t('Statistics')} footer={footer}>
      <Poster
        title={i18n.t('Statistics need a score')}
        message={i18n.t(
          'Say which team starts where, and the score is worked out from the serves. Then side-outs, runs and the lead through each set appear here.',
        )}
      />
    </ProjectScreen>
  );
}

function Statistics(): ReactElement {
  const navigation = useRoutes();
  const project = useProject();
  const [names, shortNames, { colours }] = [useNames(), useShortNames(LONGEST_NAME), project.score];
  const scope = useMemo(
    (): StatsScope => ({
      names,
      shortNames,
      colours,
      open({ clipIds }, words) {
        setFilter({ clipIds }, words);
        navigation.popTo('Review');
      },
    }),
    [names, shortNames, colours, navigation],
  );
  return (
    <StatsScopeContext value={scope}>
      <ProjectScreen title={i18n.t('Statistics')} layout="wide">
        <Page project={project} />
      </ProjectScreen>
    </StatsScopeContext>
  );
}

function Page({ project }: { readonly project: Project }): ReactElement {
  const all = useMemo(() => playedSets(project), [project]);
  const chosen = useChosenSet(({ projectId, setNumber }) =>
    projectId === project.id ? all.find(({ number }) => number === setNumber) : undefined,
  );
  const { sets, part, bySet } = useMemo(() => {
    const shown = chosen ? [chosen] : all;
    return {
      sets: shown,
      part: { figures: figuresOf(project, shown), setNumber: chosen?.number ?? null },
      bySet: shown.map((set) => ({ figures: figuresOf(project, [set]), setNumber: set.number })),
    };
  }, [project, all, chosen]);
  const options = [
    { value: null, label: i18n.t({ id: 'Match (the whole game)', message: 'Match' }) },
    ...all.map(({ number }) => ({ value: number, label: nameSet(number) })),
  ];
  return (
    <Columns>
      <>
        <Result sets={all} />
        {all.length > 1 && (
          <Choice
            compact
            label={i18n.t('Match or set')}
            options={options}
            value={part.setNumber}
            onChange={(setNumber) => useChosenSet.setState({ projectId: project.id, setNumber })}
          />
        )}
        <Doubts sets={sets} figures={part.figures} />
        <TeamsTable {...part} />
        {bySet.length > 1 && <SetBySet sets={bySet} />}
      </>
      <>
        <LeadCharts sets={sets} />
        <Runs {...part} />
        <Lengths {...part} />
      </>
    </Columns>
  );
}

/** Why the figures may be wrong, and the way to put them right. */
function Doubts(props: {
  readonly sets: readonly SetScore[];
  readonly figures: Figures;
}): ReactElement | null {
  const openScore = useOpenScore();
  const problems = props.sets.map((set) => {
    const problem = describeProblem(set);
    return problem && i18n.t('Set {setNumber}: {problem}', { setNumber: set.number, problem });
  });
  const message = [describeUnchecked(props.figures), ...problems].filter(Boolean).join('\n');
  if (!message) return null;
  return (
    <Notice tone="warning" message={message}>
      <View style={styles.remedy}>
        <Button icon={ListChecks} label={i18n.t('Check the score')} onPress={openScore} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ remedy: { alignItems: 'flex-start', paddingTop: SPACE.xs } });
