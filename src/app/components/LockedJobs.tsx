import { useCallback, useState, type ReactNode } from 'react';
import { i18n } from '../../core/i18n';
import type { RecordingPlace } from '../platform/contract';
import { recordings } from '../platform/recordings';
import { filesToPickAgain, lockedJobs, relinkJobs, resumeJobs } from '../state/job-access';
import { useJobs } from '../state/jobs';
import { useAction } from '../use-action';
import { useLoaded } from '../use-loaded';
import { Button } from './Button';
import { Notice } from './Notice';
import { PickButtons } from './PickButtons';
import { Caption } from './Text';

/** Asks, once for all of them, for the files of the jobs that a restart has locked. */
export function LockedJobs(): ReactNode {
  const { busy, run } = useAction();
  const [wasAsked, setWasAsked] = useState(false);
  const ids = useJobs(() =>
    lockedJobs()
      .map(({ id }) => id)
      .join(),
  );
  const toPick = useLoaded(useCallback(async () => (ids ? filesToPickAgain() : []), [ids]));
  if (!ids || !toPick) return null;

  if (toPick.length) {
    const pick = (place: RecordingPlace): void =>
      run(async () => relinkJobs(await recordings.pick(place, { multiple: true })));
    return (
      <Notice
        message={i18n.t(
          'This browser forgets your videos when it closes. Choose them again, all at once, and the queue carries on.',
        )}
      >
        <Caption numberOfLines={2}>{toPick.map(({ name }) => name).join(', ')}</Caption>
        <PickButtons label={i18n.t('Choose the videos')} busy={busy} onPick={pick} />
      </Notice>
    );
  }
  const ask = (): void => run(() => resumeJobs(lockedJobs()).then(() => setWasAsked(true)));
  return (
    <Notice
      message={
        wasAsked
          ? i18n.t('Some files still need your OK. The browser may ask for one at a time.')
          : i18n.t(
              'After a restart, the browser needs your OK before the queue can use your files.',
            )
      }
    >
      <Button label={i18n.t('Allow and carry on')} busy={busy} onPress={ask} />
    </Notice>
  );
}
