import FastForward from 'lucide-react-native/icons/fast-forward';
import Rewind from 'lucide-react-native/icons/rewind';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { whyAnalyseAgain } from '../../../core/analysed';
import { wordIfAny } from '../../../core/messages';
import type { Area } from '../../../core/project';
import { durationOf } from '../../../core/source';
import { totalLength, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { addIgnored, gameSpan, playableSpans, setGameRange } from '../../../core/timeline/range';
import { Beside } from '../../components/Beside';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Row';
import { ProjectScreen } from '../../components/Screen';
import { Caption, Heading, Text } from '../../components/Text';
import { UndoRedo } from '../../components/UndoRedo';
import { analyseProject } from '../../enter-project';
import { Keys } from '../../keys';
import { playerKeys, PlayerView, Scrubber, Transport, usePlayer } from '../../player';
import { edit, redo, undo, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, useLayout } from '../../theme';
import { CourtFrame } from './CourtFrame';
import { CourtPanel } from './CourtPanel';
import { IgnoredList } from './IgnoredList';
import { Marks, TrackMarks, type Edge } from './Marks';

/** Ignoring a section and drawing the court each take over the panel until they are done. */
type Task =
  { kind: 'range' } | { kind: 'ignore'; span: Span } | { kind: 'court'; area: Area | null };

const RANGE: Task = { kind: 'range' };
/** A new ignored section starts out as long as a time-out. */
const TIME_OUT_MS = 30_000;
/** About what one point of a phone's scrubber covers in a long match. */
const LEAP_MS = 10_000;

export function GameRangeScreen(): ReactElement {
  const styles = useStyles();
  const { wide, margin } = useLayout();
  const project = useProject();
  const player = usePlayer(project.sources);
  const [task, setTask] = useState<Task>(RANGE);

  const game = gameSpan(project);
  const durationMs = durationOf(project.sources);
  const toAnalyseMs = totalLength(playableSpans(project));
  const unanalysed = wordIfAny(whyAnalyseAgain(project));
  const ignoreFrom = (startMs: number): Span => ({
    startMs,
    endMs: Math.min(durationMs, startMs + TIME_OUT_MS),
  });

  const mark = (edge: Edge): void => {
    const timeMs = Math.floor(player.timeMs);
    if (task.kind === 'range') edit((it) => setGameRange(it, { ...gameSpan(it), [edge]: timeMs }));
    if (task.kind !== 'ignore') return;
    const passedEnd = edge === 'startMs' && timeMs >= task.span.endMs;
    setTask({ ...task, span: passedEnd ? ignoreFrom(timeMs) : { ...task.span, [edge]: timeMs } });
  };

  const finishTask = (): void => {
    const done =
      task.kind === 'ignore'
        ? edit((it) => addIgnored(it, task.span))
        : task.kind === 'court' &&
          edit((it) => (it.court === task.area ? it : { ...it, court: task.area }));
    if (done) setTask(RANGE);
  };

  const { width, height } = project.sources[0];
  return (
    <ProjectScreen title="Game range" layout="fill" actions={<UndoRedo />}>
      <Beside
        player={
          <>
            <PlayerView
              player={player}
              style={wide ? styles.fill : { aspectRatio: Math.max(4 / 3, width / height) }}
            >
              <CourtFrame
                area={task.kind === 'court' ? task.area : project.court}
                onDraw={task.kind === 'court' ? (area) => setTask({ ...task, area }) : undefined}
              />
            </PlayerView>
            <View style={{ paddingHorizontal: margin }}>
              <Scrubber player={player} label="Position in the recording">
                <TrackMarks project={project} draft={task.kind === 'ignore' ? task.span : null} />
              </Scrubber>
            </View>
            <Transport player={player}>
              <IconButton
                repeats
                icon={Rewind}
                label="Ten seconds back"
                onPress={() => player.skip(-LEAP_MS)}
              />
              <IconButton
                repeats
                icon={FastForward}
                label="Ten seconds on"
                onPress={() => player.skip(LEAP_MS)}
              />
            </Transport>
          </>
        }
      >
        <ScrollView
          key={task.kind}
          style={!wide && styles.underPlayer}
          contentContainerStyle={[styles.panel, { paddingHorizontal: margin }]}
        >
          {task.kind === 'range' && (
            <>
              <View style={styles.group}>
                <Text colour="textMuted">
                  Skip the warm-up: go to the first serve and mark the start. Or leave it as it is.
                </Text>
                <Marks span={game} onMark={mark} onSeek={(timeMs) => player.seek(timeMs)} />
              </View>
              {unanalysed && <Notice tone="warning" message={unanalysed} />}
              <Section title="Ignored sections">
                <IgnoredList
                  ignored={project.ignored}
                  game={game}
                  onSeek={(timeMs) => player.seek(timeMs)}
                  onAdd={() =>
                    setTask({ kind: 'ignore', span: ignoreFrom(Math.floor(player.timeMs)) })
                  }
                />
              </Section>
              <Section title="My court">
                <Caption>
                  {project.court
                    ? 'Only play inside the frame counts.'
                    : 'If other courts are in view, frame yours so that their rallies are left out.'}
                </Caption>
                <Button
                  label={project.court ? 'Change my court' : 'Draw my court'}
                  onPress={() => setTask({ kind: 'court', area: project.court })}
                />
              </Section>
            </>
          )}
          {task.kind === 'ignore' && (
            <View style={styles.group}>
              <Heading>Ignore a section</Heading>
              <Marks span={task.span} onMark={mark} onSeek={(timeMs) => player.seek(timeMs)} />
              <Text colour="textMuted">
                Move the playhead, and mark each end. Nothing between them reaches the reel.
              </Text>
            </View>
          )}
          {task.kind === 'court' && (
            <CourtPanel area={task.area} onChange={(area) => setTask({ ...task, area })} />
          )}
        </ScrollView>
        <View style={[styles.footer, { paddingHorizontal: margin }]}>
          {task.kind === 'range' ? (
            <>
              <View>
                <Text variant="heading">{formatTime(toAnalyseMs)}</Text>
                <Caption>to analyse</Caption>
              </View>
              <Button
                kind="primary"
                label="Analyse"
                disabled={toAnalyseMs === 0}
                style={styles.fill}
                onPress={analyseProject}
              />
            </>
          ) : (
            <>
              <Button label="Cancel" style={styles.cancel} onPress={() => setTask(RANGE)} />
              <Button
                kind="primary"
                label={task.kind === 'ignore' ? 'Ignore this section' : 'Done'}
                style={styles.fill}
                onPress={finishTask}
              />
            </>
          )}
        </View>
      </Beside>
      <Keys
        actions={{
          ...playerKeys(player),
          markIn: () => mark('startMs'),
          markOut: () => mark('endMs'),
          undo,
          redo,
        }}
      />
    </ProjectScreen>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  underPlayer: { borderTopWidth: LINE.thick, borderColor: colours.text },
  panel: { gap: SPACE.xl, paddingVertical: SPACE.l },
  group: { gap: SPACE.m },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  cancel: { alignSelf: 'stretch' },
}));
