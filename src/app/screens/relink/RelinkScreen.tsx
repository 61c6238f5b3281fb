import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatBytes } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PickButtons } from '../../components/PickButtons';
import { Poster } from '../../components/Poster';
import { Row } from '../../components/Row';
import { ProjectScreen } from '../../components/Screen';
import { resumeProject } from '../../enter-project';
import type { Access, RecordingPlace } from '../../platform/contract';
import { recordings } from '../../platform/recordings';
import { useRoutes } from '../../routes';
import { explain } from '../../state/notices';
import { currentProject, useProject } from '../../state/project';
import { relink, unlockAll, verify } from '../../state/sources';
import { useColours } from '../../theme';
import { useAction } from '../../use-action';

const states = () =>
  ({
    ready: {
      icon: CircleCheck,
      colour: 'kept',
      words: i18n.t({ id: 'Found (a video file)', message: 'Found' }),
    },
    locked: {
      icon: Lock,
      colour: 'text',
      words: i18n.t({ id: 'To choose (a video file)', message: 'To choose' }),
    },
    missing: {
      icon: Unlink,
      colour: 'danger',
      words: i18n.t({ id: 'Missing (a video file)', message: 'Missing' }),
    },
  }) as const;

const whenMissing = () => ({
  title: i18n.t('Source missing'),
  message: i18n.t(
    'The recording has been moved, changed or deleted. Your edits are safe. Relink it, or an exact copy, to carry on.',
  ),
});

const whenLocked = () => ({
  title: i18n.t('Choose the recording again'),
  message: i18n.t(
    'VolleyReel keeps no copy of your video, and needs your say to read it. Your edits are all here.',
  ),
});

const verifyAll = (): Promise<Access[]> => Promise.all(currentProject().sources.map(verify));

export function RelinkScreen(): ReactElement {
  const navigation = useRoutes();
  const { text } = useColours();
  const sources = useProject((project) => project.sources);
  const [found, setFound] = useState<readonly Access[] | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const { busy, run } = useAction((error) => setFailure(explain(error)));

  useEffect(() => void verifyAll().then(setFound), []);

  const complete = found?.every((access) => access === 'ready');
  useEffect(() => {
    if (!complete) return;
    const isForReel = navigation.getState().routes.at(-2)?.name === 'Reel';
    if (isForReel) navigation.goBack();
    else resumeProject();
  }, [complete, navigation]);

  const attempt = (work: () => Promise<void>): void => {
    setFailure(null);
    run(() => work().finally(() => verifyAll().then(setFound)));
  };
  const pick = (place: RecordingPlace): void =>
    attempt(async () => relink(await recordings.pick(place, { multiple: sources.length > 1 })));

  if (!found || complete) {
    return (
      <ProjectScreen
        title={i18n.t({ id: 'Recording (the video of a match)', message: 'Recording' })}
      >
        <ActivityIndicator color={text} aria-label={i18n.t('Looking for the recording')} />
      </ProjectScreen>
    );
  }

  const missing = found.includes('missing');
  return (
    <ProjectScreen
      title={i18n.t({ id: 'Recording (the video of a match)', message: 'Recording' })}
      footer={
        <>
          {failure && <Notice tone="error" message={failure} />}
          {missing && (
            <Button
              label={i18n.t('Look again')}
              disabled={busy}
              onPress={() => attempt(() => unlockAll(sources))}
            />
          )}
          <PickButtons
            primary
            label={missing ? i18n.t('Relink') : i18n.t('Choose the video')}
            busy={busy}
            onPick={pick}
          />
        </>
      }
    >
      <Poster drawing={null} {...(missing ? whenMissing() : whenLocked())}>
        <View>
          {sources.map(({ name, durationMs, size, headHash }, index) => {
            const { icon, colour, words } = states()[found[index] ?? 'missing'];
            const hint = `${words} · ${formatTime(durationMs)} · ${formatBytes(size)}`;
            return (
              <Row key={headHash + size} icon={icon} colour={colour} label={name} hint={hint} />
            );
          })}
        </View>
      </Poster>
    </ProjectScreen>
  );
}
