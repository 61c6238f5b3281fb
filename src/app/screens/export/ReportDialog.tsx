import type { ReactElement } from 'react';
import { formatBytes } from '../../../core/format';
import { writeDetectionReport } from '../../../core/formats/detection-report';
import { i18n } from '../../../core/i18n';
import { isPossible } from '../../../core/timeline/clip';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FeaturesPending } from '../../components/FeaturesPending';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { outputs } from '../../platform/outputs';
import { useFeatures } from '../../state/features';
import { notify } from '../../state/notices';
import { useProject } from '../../state/project';
import { useAction } from '../../use-action';

/** Not the project's name, which the report must not give away. */
const FILE_NAME = 'detection-report.vrr';

/** Says what a detection report holds, and saves one of the open project. */
export function ReportDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const project = useProject();
  const state = useFeatures();
  const { busy, run } = useAction();
  const features = state.status === 'ready' ? state.features : null;

  async function save(): Promise<void> {
    if (!features) return;
    const kind = {
      label: i18n.t('Detection report'),
      extension: 'vrr',
      mimeType: 'application/octet-stream',
    };
    const name = await outputs.saveDocument(
      FILE_NAME,
      kind,
      writeDetectionReport(project, features),
    );
    if (!name) return;
    notify(i18n.t('Saved “{name}”.', { name }));
    onClose();
  }

  return (
    <Dialog
      title={i18n.t('Detection report')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label={i18n.t('Save the report')}
          disabled={!features}
          busy={busy}
          onPress={() => run(save)}
        />
      }
    >
      <Text>
        {i18n.t(
          'A report lets VolleyReel’s makers measure and improve how rallies are found, without your video.',
        )}
      </Text>
      <Text>
        {i18n.t(
          'It holds no picture, no sound, no name and no path. It holds only numbers: where the ball seemed to be, where things moved, how loud it was, and when your rallies begin and end.',
        )}
      </Text>
      <Text>{i18n.t('Nothing is sent. You get a file, and choose whether to pass it on.')}</Text>
      {project.clips.some(isPossible) && (
        <Notice
          message={i18n.t(
            'It helps most once you have added the missed rallies and answered the possible ones.',
          )}
        />
      )}
      {state.status === 'ready' ? (
        <Text colour="textMuted">
          {i18n.t('The file will be about {size}.', {
            size: formatBytes(state.features.picture.length),
          })}
        </Text>
      ) : (
        <FeaturesPending state={state} />
      )}
    </Dialog>
  );
}
