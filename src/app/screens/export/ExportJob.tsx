import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import type { UnfinishedJob } from '../../../jobs/job';
import { Button } from '../../components/Button';
import { Serve } from '../../components/Court';
import { JobHold } from '../../components/JobHold';
import { Poster } from '../../components/Poster';
import { ProgressBar } from '../../components/ProgressBar';
import { Caption, Text } from '../../components/Text';
import { formatTimeLeft } from '../../dates';
import { jobQueue, type JobOf } from '../../state/jobs';
import { READING_WIDTH, SPACE, useLayout } from '../../theme';
import { Finished } from './Finished';

interface Props {
  readonly job: Exclude<JobOf<'export'>, { phase: 'failed' }>;
}

/** An export under way or done, of a project or of a saved reel. It fills its screen. */
export function ExportJob({ job }: Props): ReactElement {
  const remove = (): void => jobQueue.remove(job.id);
  return job.phase === 'done' ? (
    <Finished written={job.result} onAgain={remove} />
  ) : (
    <Running job={job} onCancel={remove} />
  );
}

function Running({ job, onCancel }: { job: UnfinishedJob; onCancel: () => void }): ReactElement {
  const { margin } = useLayout();
  const { stage, share = 0, leftMs = null } = job.progress ?? {};
  const doing = stage === 'following' ? i18n.t('Following the play') : i18n.t('Making your reel');
  const column = [styles.column, { paddingHorizontal: margin }];
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[column, styles.content]}>
        <Poster
          drawing={<Serve share={share} />}
          title={job.phase === 'running' ? doing : i18n.t('Your reel is waiting')}
          message={i18n.t(
            'It goes on while you do other things in VolleyReel. If you close the app, it starts again when you come back.',
          )}
        >
          <View style={styles.group}>
            <Text variant="bigFigure">
              {i18n.number(Math.floor(share * 100) / 100, { style: 'percent' })}
            </Text>
            <ProgressBar
              label={i18n.t({ id: 'Export (make the video)', message: 'Export' })}
              share={share}
            />
            {job.phase === 'running' ? (
              <Caption>{formatTimeLeft(leftMs)}</Caption>
            ) : (
              <JobHold job={job} />
            )}
          </View>
        </Poster>
      </ScrollView>
      <View style={column}>
        <Button label={i18n.t('Cancel')} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingVertical: SPACE.m },
  content: { flexGrow: 1 },
  group: { gap: SPACE.s },
});
