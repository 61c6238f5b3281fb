import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { whyAnalyseAgain } from '../../../core/analysed';
import { i18n } from '../../../core/i18n';
import { wordIfAny } from '../../../core/messages';
import type { Area } from '../../../core/project';
import { durationOf } from '../../../core/source';
import { totalLength, type Span } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { addIgnored, gameSpan, playableSpans, setGameRange } from '../../../core/timeline/range';
import { Beside } from '../../components/Beside';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Row';
import { ProjectScreen } from '../../components/Screen';
import { Caption, Heading, Text } from '../../components/Text';
import { UndoRedo } from '../../components/UndoRedo';
import { analyseProject } from '../../enter-project';
import { Keys } from '../../keys';
import { playerKeys, PlayerView, usePlayer } from '../../player';
import { edit, redo, undo, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, useLayout } from '../../theme';
import { Viewport, ZOOM_STEP } from '../../timeline/viewport';
import { CourtFrame } from './CourtFrame';
import { CourtPanel } from './CourtPanel';
import { IgnoredList } from './IgnoredList';
import { Marks, type Edge } from './Marks';
import { headlineOf, ProposedMatches } from './ProposedMatches';
import { RangeTimeline } from './RangeTimeline';
import { useMatchProposal } from './use-match-proposal';

/** Ignoring a section and drawing the court each take over the panel until they are done. */
type Task =
  { kind: 'range' } | { kind: 'ignore'; span: Span } | { kind: 'court'; area: Area | null };

const RANGE: Task = { kind: 'range' };
/** A new ignored section starts out as long as a time-out. */
const TIME_OUT_MS = 30_000;

export function GameRangeScreen(): ReactElement {
  const styles = useStyles();
  const { wide, margin } = useLayout();
  const project = useProject();
  const player = usePlayer(project.sources);
  const durationMs = durationOf(project.sources);
  const viewport = useMemo(
    () => new Viewport(player, { startMs: 0, endMs: durationMs }),
    [player, durationMs],
  );
  useEffect(() => viewport.followPlayhead(), [viewport]);
  const proposal = useMatchProposal();
  const [task, setTask] = useState<Task>(RANGE);

  const game = gameSpan(project);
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
    <ProjectScreen title={i18n.t('Game range')} layout="fill" actions={<UndoRedo />}>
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
            <RangeTimeline
              viewport={viewport}
              draft={task.kind === 'ignore' ? task.span : null}
              matches={proposal?.matches}
            />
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
                <Marks span={game} onMark={mark} onSeek={(timeMs) => player.seek(timeMs)} />
                <Caption>
                  {project.analysed
                    ? i18n.t('Only what lies between the start and the end can reach the reel.')
                    : i18n.t(
                        'Mark where the match starts and ends, or just analyse it all. Warm-ups and further matches are pointed out afterwards.',
                      )}
                </Caption>
              </View>
              {proposal && (
                <Section title={headlineOf(proposal)}>
                  <ProposedMatches
                    proposal={proposal}
                    kind="outline"
                    onSeek={(timeMs) => player.seek(timeMs)}
                  />
                </Section>
              )}
              {unanalysed && <Notice tone="warning" message={unanalysed} />}
              <Section title={i18n.t('Ignored sections')}>
                <IgnoredList
                  ignored={project.ignored}
                  game={game}
                  onSeek={(timeMs) => player.seek(timeMs)}
                  onAdd={() =>
                    setTask({ kind: 'ignore', span: ignoreFrom(Math.floor(player.timeMs)) })
                  }
                />
              </Section>
              <Section title={i18n.t('My court')}>
                <Caption>
                  {project.court
                    ? i18n.t('Only play inside the frame counts.')
                    : i18n.t(
                        'If other courts are in view, frame yours so that their rallies are left out.',
                      )}
                </Caption>
                <Button
                  label={project.court ? i18n.t('Change my court') : i18n.t('Draw my court')}
                  onPress={() => setTask({ kind: 'court', area: project.court })}
                />
              </Section>
            </>
          )}
          {task.kind === 'ignore' && (
            <View style={styles.group}>
              <Heading>{i18n.t('Ignore a section')}</Heading>
              <Marks span={task.span} onMark={mark} onSeek={(timeMs) => player.seek(timeMs)} />
              <Text colour="textMuted">
                {i18n.t(
                  'Move the playhead, and mark each end. Nothing between them reaches the reel.',
                )}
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
                <Caption>
                  {i18n.t({ id: 'to analyse (under a length of time)', message: 'to analyse' })}
                </Caption>
              </View>
              <Button
                kind="primary"
                label={i18n.t('Analyse')}
                disabled={toAnalyseMs === 0}
                style={styles.fill}
                onPress={analyseProject}
              />
            </>
          ) : (
            <>
              <Button
                label={i18n.t('Cancel')}
                style={styles.cancel}
                onPress={() => setTask(RANGE)}
              />
              <Button
                kind="primary"
                label={task.kind === 'ignore' ? i18n.t('Ignore this section') : i18n.t('Done')}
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
          zoomIn: () => viewport.zoom(ZOOM_STEP),
          zoomOut: () => viewport.zoom(1 / ZOOM_STEP),
          undo,
          redo,
        }}
      />
    </ProjectScreen>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  underPlayer: { borderTopWidth: LINE.thin, borderColor: colours.line },
  panel: { gap: SPACE.xl, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
  group: { gap: SPACE.s },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  cancel: { alignSelf: 'stretch' },
}));
