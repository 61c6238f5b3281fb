import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { i18n } from '../../../core/i18n';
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
import { beginScore, setTracking, useShortNames } from './set-up';
import { RulesSection, TrackingToggle } from './SetUpDialog';
import { sidesWords, type CameraView } from './words';

/** The most of the window's height that the still takes. */
const STILL_SHARE = 0.42;
const LONGEST_NAME = 18;

export function ScoreOff(): ReactElement {
  const start = (
    <Button kind="primary" label={i18n.t('Keep the score')} onPress={() => setTracking(true)} />
  );
  return (
    <ProjectScreen title={i18n.t({ id: 'Score (of the match)', message: 'Score' })} footer={start}>
      <Poster
        title={i18n.t('Put the score on your reel')}
        message={i18n.t(
          'Whoever serves next won the point, so the score is worked out for you. One tap corrects a point, and the reel gets a scoreboard.',
        )}
      >
        <TrackingToggle />
      </Poster>
    </ProjectScreen>
  );
}

/** Asks which team starts where, which the picture cannot tell. */
export function StartingSides({ view }: { readonly view: CameraView }): ReactElement {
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
  const confirm = (): void => run(() => beginScore(near, rulesChosen));
  const words = sidesWords(view, ofTeam(names, near), ofTeam(names, opponentOf(near)));
  return (
    <ProjectScreen
      title={i18n.t({ id: 'Score (of the match)', message: 'Score' })}
      footer={<Button kind="primary" label={words.answer} busy={busy} onPress={confirm} />}
    >
      <View style={styles.question}>
        <Heading>{words.question}</Heading>
        <View style={styles.stage}>
          <View style={{ width: height * aspect }}>
            <Still
              sources={project.sources}
              timeMs={first ? playSpan(first).startMs : 0}
              height={height}
            />
            <View style={[styles.tags, view === 'sideOn' ? styles.across : styles.along]}>
              {[near, opponentOf(near)].map((team, index) => (
                <View
                  key={team}
                  style={[styles.tag, { borderColor: ofTeam(project.score.colours, team) }]}
                >
                  <Text variant="tag" colour="onVideo" numberOfLines={1}>
                    {words.places[index]}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        </View>
        <Button
          icon={ArrowLeftRight}
          label={i18n.t('The other way round')}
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
