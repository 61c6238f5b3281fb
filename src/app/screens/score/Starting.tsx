import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ofTeam, opponentOf, TEAMS, type Team } from '../../../core/score/state';
import { ralliesOf } from '../../../core/reel/entries';
import { playSpan } from '../../../core/timeline/clip';
import { Button } from '../../components/Button';
import { Poster } from '../../components/Poster';
import { ProjectScreen } from '../../components/Screen';
import { Still } from '../../components/Still';
import { Heading, Text } from '../../components/Text';
import { useProject } from '../../state/project';
import { makeStyles, RADIUS, READING_WIDTH, SPACE, useLayout } from '../../theme';
import { useAction } from '../../use-action';
import { Columns, NameField } from './Fields';
import { beginScore, changeSetUp, useShortNames } from './set-up';
import { RulesSection, TrackingToggle } from './SetUpDialog';

/** The most of the window's height that the still takes. */
const STILL_SHARE = 0.42;
const LONGEST_NAME = 18;

export function ScoreOff(): ReactElement {
  const start = (
    <Button
      kind="primary"
      label="Keep the score"
      onPress={() => changeSetUp(() => ({ enabled: true }), 'turning the score on')}
    />
  );
  return (
    <ProjectScreen title="Score" footer={start}>
      <Poster
        title="Put the score on your reel"
        message="Whoever serves next won the point, so the score is worked out for you. One tap corrects a point, and the reel gets a scoreboard."
      >
        <TrackingToggle />
      </Poster>
    </ProjectScreen>
  );
}

/** Asks which team starts where, which the picture cannot tell. */
export function StartingSides({
  halves,
}: {
  readonly halves: readonly [string, string];
}): ReactElement {
  const styles = useStyles();
  const project = useProject();
  const names = useShortNames(LONGEST_NAME);
  const window = useWindowDimensions();
  const { margin } = useLayout();
  const [near, setNear] = useState<Team>('A');
  const [rulesChosen, setRulesChosen] = useState(false);

  const { busy, run } = useAction();

  const [first] = ralliesOf(project);
  const aspect = project.sources[0].width / project.sources[0].height;
  const room = Math.min(READING_WIDTH, window.width - 2 * margin);
  const height = Math.round(Math.min(room / aspect, Math.max(180, window.height * STILL_SHARE)));
  const sideOn = halves[0].endsWith('left');
  const confirm = (): void => run(() => beginScore(near, rulesChosen));
  const label = `${ofTeam(names, near)} starts ${halves[0]}`;
  return (
    <ProjectScreen
      title="Score"
      footer={<Button kind="primary" label={label} busy={busy} onPress={confirm} />}
    >
      <View style={styles.question}>
        <Heading>Which team starts {halves[0]}?</Heading>
        <View style={styles.stage}>
          <View style={{ width: height * aspect }}>
            <Still
              sources={project.sources}
              timeMs={first ? playSpan(first).startMs : 0}
              height={height}
            />
            <View style={[styles.tags, sideOn ? styles.across : styles.along]}>
              {[near, opponentOf(near)].map((team, index) => (
                <View
                  key={team}
                  style={[styles.tag, { borderColor: ofTeam(project.score.colours, team) }]}
                >
                  <Text variant="tag" colour="onVideo" numberOfLines={1}>
                    {ofTeam(names, team)} {halves[index]}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        </View>
        <Button
          icon={ArrowLeftRight}
          label="The other way round"
          onPress={() => setNear(opponentOf)}
        />
        <Columns>
          {TEAMS.map((team) => (
            <NameField key={team} team={team} />
          ))}
        </Columns>
      </View>
      <RulesSection onChoose={() => setRulesChosen(true)} />
      <TrackingToggle />
    </ProjectScreen>
  );
}

const useStyles = makeStyles((colours) => ({
  question: { gap: SPACE.m },
  stage: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.m,
    backgroundColor: colours.video,
  },
  tags: { position: 'absolute', inset: SPACE.s, justifyContent: 'space-between', gap: SPACE.s },
  along: { flexDirection: 'column-reverse', alignItems: 'center' },
  across: { flexDirection: 'row', alignItems: 'flex-end' },
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderLeftWidth: SPACE.s,
    borderRadius: RADIUS.s,
    backgroundColor: colours.video,
  },
}));
