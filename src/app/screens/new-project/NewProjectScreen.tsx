import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { projectNameSchema } from '../../../core/project';
import { defaultName } from '../../../core/project-name';
import { groupRecordings } from '../../../core/recording-groups';
import { durationOf } from '../../../core/source';
import { formatTime } from '../../../core/time';
import { Button, IconButton } from '../../components/Button';
import { Choice } from '../../components/Chip';
import { CameraSpot } from '../../components/Court';
import { Field } from '../../components/Field';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { PickButtons } from '../../components/PickButtons';
import { Poster } from '../../components/Poster';
import { RecordingNotes } from '../../components/RecordingNotes';
import { Section } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import type { RecordingPlace } from '../../platform/contract';
import { startAt } from '../../routes';
import { explain } from '../../state/notices';
import { analyseMatches, startProject } from '../../state/projects';
import { describeCopy } from '../../state/sources';
import { listProjects } from '../../state/stored-projects';
import { useAction } from '../../use-action';
import { useLoaded } from '../../use-loaded';
import { SampleButton } from '../projects/SampleButton';
import { FileRow } from './FileRow';
import { MatchList } from './MatchList';
import { dayOf, matchProblem, planMatches, type Choices } from './plan-matches';
import { useParts } from './use-parts';

const answers = () => [
  { value: true, label: i18n.t('One match') },
  { value: false, label: i18n.t('Separate matches') },
];

export function NewProjectScreen(): ReactElement {
  const { sources, problems, notes, orderNote, copiedBytes, add, moveUp, remove } = useParts();
  const [typed, setTyped] = useState<string | null>(null);
  const [answer, setAnswer] = useState<boolean | null>(null);
  const [choices, setChoices] = useState<Choices>({ begins: {}, names: {} });
  const [failure, setFailure] = useState<string | null>(null);
  const [next, setNext] = useState<'gameRange' | 'projects' | null>(null);
  const { busy, run } = useAction((error) => setFailure(explain(error)));
  const existing = useLoaded(listProjects);

  const guess = useMemo(() => sources && groupRecordings(sources), [sources]);
  const matches = useMemo(() => {
    const taken = existing?.map(({ name }) => name) ?? [];
    return planMatches(sources ?? [], guess?.begins ?? [], choices, taken);
  }, [sources, guess, choices, existing]);

  // Leaving waits for a render, by which time the guard below has stood down.
  useEffect(() => {
    if (next === 'gameRange') startAt('GameRange');
    else if (next) startAt();
  }, [next]);

  const pick = (place: RecordingPlace): void => {
    setFailure(null);
    run(() => add(place));
  };

  const several = !!sources && sources.length > 1;
  const isOneMatch = !several || (answer ?? guess?.isOneMatch);
  const allNotes = isOneMatch && orderNote ? [...notes, orderNote] : notes;
  const remarks = (
    <>
      {problems.map((problem, index) => (
        <Notice key={index} tone="error" message={problem} />
      ))}
      {allNotes.length > 0 && <Notice message={allNotes.join('\n')} />}
    </>
  );
  const failed = failure && <Notice tone="error" message={failure} />;

  if (!sources) {
    return (
      <Screen
        title={i18n.t('New project')}
        footer={
          <>
            {failed}
            {existing?.every(({ simulated }) => !simulated) && <SampleButton kind="quiet" />}
            <PickButtons primary label={i18n.t('Choose a video')} busy={busy} onPick={pick} />
          </>
        }
      >
        {remarks}
        <Poster
          drawing={<CameraSpot />}
          title={i18n.t('Which match?')}
          message={i18n.t(
            'It works best with a steady camera that sees the whole court. You can choose several videos at once: the parts of one match, or a whole day’s matches.',
          )}
        />
      </Screen>
    );
  }

  const name = typed ?? defaultName(sources[0].name, dayOf(sources[0]));
  const checked = projectNameSchema.safeParse(name);
  const problem = matchProblem(sources);
  const create = (): void => {
    if (!checked.success || problem) return;
    run(() => startProject(checked.data, sources).then(() => setNext('gameRange')));
  };
  const usable = matches.filter((match) => !match.problem);
  const areNamed = usable.every((match) => projectNameSchema.safeParse(match.name).success);
  const createAll = (): void => run(() => analyseMatches(usable).then(() => setNext('projects')));

  const oneMatch = (
    <>
      <Field
        label={i18n.t('Project name')}
        value={name}
        error={checked.error?.issues[0]?.message}
        onChangeText={setTyped}
        onSubmitEditing={create}
      />
      <Section
        title={
          several
            ? i18n.t('One match in {count} parts', { count: sources.length })
            : i18n.t({ id: 'Recording (the video of a match)', message: 'Recording' })
        }
      >
        {several && (
          <Caption>
            {i18n.t('They play in this order, {length} in all.', {
              length: formatTime(durationOf(sources)),
            })}
          </Caption>
        )}
        <View>
          {sources.map((file, index) => (
            <FileRow key={file.uri} file={file} busy={busy} onRemove={remove}>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={i18n.t('Move {name} up', { name: file.name })}
                  disabled={busy}
                  onPress={() => {
                    setAnswer(true);
                    moveUp(index);
                  }}
                />
              )}
            </FileRow>
          ))}
        </View>
        <RecordingNotes sources={sources} />
        {problem && <Notice tone="warning" message={problem} />}
      </Section>
    </>
  );
  return (
    <Screen
      title={i18n.t('New project')}
      footer={
        <>
          {failed}
          <Button
            kind="primary"
            label={
              isOneMatch
                ? i18n.t('Continue')
                : i18n.t('Analyse {count, plural, one {# match} other {# matches}}', {
                    count: usable.length,
                  })
            }
            disabled={
              busy || (isOneMatch ? !checked.success || !!problem : !usable.length || !areNamed)
            }
            onPress={isOneMatch ? create : createAll}
          />
        </>
      }
    >
      {several && (
        <Section title={i18n.t('One match, or separate matches?')}>
          <Choice
            label={i18n.t('What the videos are')}
            options={answers()}
            value={!!isOneMatch}
            onChange={setAnswer}
          />
          {!isOneMatch && (
            <Caption>{i18n.t('Each becomes a project, and they are analysed in turn.')}</Caption>
          )}
        </Section>
      )}
      {remarks}
      {isOneMatch ? (
        oneMatch
      ) : (
        <MatchList
          matches={matches}
          busy={busy}
          onName={(uri, text) =>
            setChoices({ ...choices, names: { ...choices.names, [uri]: text } })
          }
          onBegins={(uri, begins) =>
            setChoices({ ...choices, begins: { ...choices.begins, [uri]: begins } })
          }
          onRemove={remove}
        />
      )}
      {copiedBytes > 0 && <Notice message={describeCopy(copiedBytes)} />}
      <PickButtons
        label={isOneMatch ? i18n.t('Add another part') : i18n.t('Add more videos')}
        busy={busy}
        onPick={pick}
      />
      <LeaveGuard
        active={(typed !== null || Object.keys(choices.names).length > 0) && !next}
        title={i18n.t('Discard this project?')}
        message={i18n.t('It has not been created yet, so its name will be lost.')}
        leave={i18n.t('Discard')}
        stay={i18n.t('Keep editing')}
      />
    </Screen>
  );
}
