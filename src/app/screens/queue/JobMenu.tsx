import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import { isUnfinished, type Job } from '../../../jobs/job';
import { Menu, type MenuItem } from '../../components/Menu';
import { retryAnalysis } from '../../state/job-access';
import { jobQueue } from '../../state/jobs';
import { notifyError } from '../../state/notices';

interface Props {
  readonly job: Job;
  /** The unfinished jobs, in order. */
  readonly left: readonly Job[];
  readonly onClose: () => void;
}

function itemsFor({ job, left }: Props): MenuItem[] {
  const { id, kind, phase } = job;
  const remove = (): void => jobQueue.remove(id);
  if (!isUnfinished(job)) {
    const tryAgain = (): void => void retryAnalysis(job).catch(notifyError);
    const mayRetry = phase === 'failed' && kind === 'analysis';
    return [
      ...(mayRetry ? [{ label: i18n.t('Try again'), icon: RotateCw, onPress: tryAgain }] : []),
      { label: i18n.t('Clear from the list'), icon: X, onPress: remove },
    ];
  }
  const at = left.indexOf(job);
  const [before, after] = [left[at - 1], left[at + 1]];
  return [
    {
      label: i18n.t('Move to the front'),
      icon: ArrowUpToLine,
      disabled: !before,
      onPress: () => jobQueue.move(id),
    },
    {
      label: i18n.t('Move up'),
      icon: ArrowUp,
      disabled: !before,
      onPress: () => jobQueue.move(id, before?.id),
    },
    {
      label: i18n.t('Move down'),
      icon: ArrowDown,
      disabled: !after,
      onPress: () => after && jobQueue.move(after.id, id),
    },
    {
      label: kind === 'analysis' ? i18n.t('Cancel the analysis') : i18n.t('Cancel the export'),
      hint:
        kind === 'analysis'
          ? i18n.t('The project stays, with the rallies found so far.')
          : undefined,
      icon: X,
      danger: true,
      onPress: remove,
    },
  ];
}

export const JobMenu = (props: Props): ReactElement => (
  <Menu title={props.job.name} items={itemsFor(props)} onClose={props.onClose} />
);
