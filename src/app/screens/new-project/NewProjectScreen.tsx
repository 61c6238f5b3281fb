import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatBytes } from '../../../core/format';
import { wordIfAny } from '../../../core/messages';
import { projectNameSchema } from '../../../core/project';
import { durationOf, type SourceFile, type Sources } from '../../../core/source';
import { formatTime } from '../../../core/time';
import { gameRangeProblem } from '../../../core/timeline/range';
import { Button, IconButton } from '../../components/Button';
import { CameraSpot } from '../../components/Court';
import { Field } from '../../components/Field';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { PickButtons } from '../../components/PickButtons';
import { Poster } from '../../components/Poster';
import { RecordingNotes } from '../../components/RecordingNotes';
import { Row, Section } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { formatDay } from '../../dates';
import type { RecordingPlace } from '../../platform/contract';
import { startAt } from '../../routes';
import { explain } from '../../state/notices';
import { startProject } from '../../state/projects';
import { describeCopy } from '../../state/sources';
import { useAction } from '../../use-action';
import { defaultName } from '../../../core/project-name';
import { useParts } from './use-parts';

const describe = ({ durationMs, width, height, fps, size, hasSound }: SourceFile): string =>
  [
    formatTime(durationMs),
    `${width} × ${height}`,
    `${Number(fps.toFixed(2))} fps`,
    formatBytes(size),
  ]
    .concat(hasSound ? [] : 'no sound')
    .join(' · ');

const nameFor = ([{ name, recordedAt }]: Sources): string =>
  defaultName(name, formatDay(recordedAt ?? Date.now()));

function lengthProblem(sources: Sources): string | null {
  const endMs = durationOf(sources);
  return wordIfAny(gameRangeProblem({ startMs: 0, endMs }, endMs));
}

export function NewProjectScreen(): ReactElement {
  const { sources, problems, notes, copiedBytes, add, moveUp, remove } = useParts();
  const [typed, setTyped] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [created, setCreated] = useState(false);
  const { busy, run } = useAction((error) => setFailure(explain(error)));

  // Leaving waits for a render, by which time the guard below has stood down.
  useEffect(() => {
    if (created) startAt('GameRange');
  }, [created]);

  const pick = (place: RecordingPlace): void => {
    setFailure(null);
    run(() => add(place));
  };

  const remarks = (
    <>
      {problems.map((problem, index) => (
        <Notice key={index} tone="error" message={problem} />
      ))}
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
    </>
  );

  if (!sources) {
    return (
      <Screen
        title="New project"
        footer={
          <>
            {failure && <Notice tone="error" message={failure} />}
            <PickButtons primary label="Choose a video" busy={busy} onPick={pick} />
          </>
        }
      >
        {remarks}
        <Poster
          drawing={<CameraSpot />}
          title="Which match?"
          message="It works best with a steady camera that sees the whole court. If the camera split the match into several files, choose them all."
        />
      </Screen>
    );
  }

  const name = typed ?? nameFor(sources);
  const checked = projectNameSchema.safeParse(name);
  const tooShort = lengthProblem(sources);
  const create = (): void => {
    if (!checked.success || tooShort) return;
    run(() => startProject(checked.data, sources).then(() => setCreated(true)));
  };
  const several = sources.length > 1;
  return (
    <Screen
      title="New project"
      footer={
        <>
          {failure && <Notice tone="error" message={failure} />}
          <Button
            kind="primary"
            label="Continue"
            disabled={busy || !checked.success || tooShort !== null}
            onPress={create}
          />
        </>
      }
    >
      <Field
        label="Project name"
        value={name}
        error={checked.error?.issues[0]?.message}
        onChangeText={setTyped}
        onSubmitEditing={create}
      />
      {remarks}
      <Section title={several ? `One match in ${sources.length} parts` : 'Recording'}>
        {several && (
          <Caption>They play in this order, {formatTime(durationOf(sources))} in all.</Caption>
        )}
        <View>
          {sources.map((file, index) => (
            <Row key={file.uri} label={file.name} hint={describe(file)}>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${file.name} up`}
                  disabled={busy}
                  onPress={() => moveUp(index)}
                />
              )}
              <IconButton
                icon={X}
                label={`Take out ${file.name}`}
                disabled={busy}
                onPress={() => remove(index)}
              />
            </Row>
          ))}
        </View>
        <RecordingNotes sources={sources} />
        {tooShort && <Notice tone="warning" message={tooShort} />}
        {copiedBytes > 0 && <Notice message={describeCopy(copiedBytes)} />}
        <PickButtons label="Add another part" busy={busy} onPick={pick} />
      </Section>
      <LeaveGuard
        active={typed !== null && !created}
        title="Discard this project?"
        message="It has not been created yet, so its name will be lost."
        leave="Discard"
        stay="Keep editing"
      />
    </Screen>
  );
}
