import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { isUnfinished, type Job } from '../../../jobs/job';
import { Button } from '../../components/Button';
import { LockedJobs } from '../../components/LockedJobs';
import { Poster } from '../../components/Poster';
import { Section } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { resumeJobs } from '../../state/job-access';
import { jobQueue, useJobs } from '../../state/jobs';
import { SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { JobMenu } from './JobMenu';
import { JobRow } from './JobRow';

const idsOf = (jobs: readonly Job[]): string[] => jobs.map(({ id }) => id);

export function QueueScreen(): ReactElement {
  const jobs: readonly Job[] = useJobs((state) => state.jobs);
  const [menuId, setMenuId] = useState<string | null>(null);
  const { busy, run } = useAction();
  const left = jobs.filter(isUnfinished);
  const failed = jobs.filter(({ phase }) => phase === 'failed');
  const done = jobs.filter(({ phase }) => phase === 'done');
  const going = left.filter(({ phase }) => phase === 'running' || phase === 'waiting');
  const menuJob = jobs.find(({ id }) => id === menuId);

  const list = (some: readonly Job[]): ReactElement => (
    <View role="list" style={styles.list}>
      {some.map((job, index) => (
        <JobRow key={job.id} job={job} place={index + 1} onMenu={setMenuId} />
      ))}
    </View>
  );
  const pauseOrResume = going.length ? (
    <Button
      icon={Pause}
      label={i18n.t('Pause all')}
      onPress={() => jobQueue.setPhase(idsOf(going), 'paused')}
    />
  ) : (
    <Button
      kind="primary"
      icon={Play}
      label={i18n.t('Resume all')}
      busy={busy}
      onPress={() => run(() => resumeJobs(left))}
    />
  );
  return (
    <Screen title={i18n.t('Queue')} footer={left.length > 0 && pauseOrResume}>
      <LockedJobs />
      {!jobs.length && (
        <Poster
          title={i18n.t('Nothing is waiting')}
          message={i18n.t(
            'Analyses and exports line up here, and go on while you work on other things.',
          )}
        />
      )}
      {failed.length > 0 && (
        <Section title={i18n.t({ id: 'Failed (heads a list of jobs)', message: 'Failed' })}>
          {list(failed)}
        </Section>
      )}
      {left.length > 0 && (
        <Section title={i18n.t({ id: 'To do (heads a list of jobs)', message: 'To do' })}>
          <Caption>
            {i18n.t('They go on while VolleyReel is open, and are still here after a restart.')}
          </Caption>
          {list(left)}
        </Section>
      )}
      {done.length > 0 && (
        <Section title={i18n.t({ id: 'Done (heads a list of jobs)', message: 'Done' })}>
          {list(done)}
        </Section>
      )}
      {menuJob && <JobMenu job={menuJob} left={left} onClose={() => setMenuId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
