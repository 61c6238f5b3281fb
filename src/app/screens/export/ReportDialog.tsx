import type { ReactElement } from 'react';
import { formatBytes } from '../../../core/format';
import { writeDetectionReport } from '../../../core/formats/detection-report';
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
      label: 'Detection report',
      extension: 'vrr',
      mimeType: 'application/octet-stream',
    };
    const name = await outputs.saveDocument(
      FILE_NAME,
      kind,
      writeDetectionReport(project, features),
    );
    if (!name) return;
    notify(`Saved “${name}”.`);
    onClose();
  }

  return (
    <Dialog
      title="Detection report"
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label="Save the report"
          disabled={!features}
          busy={busy}
          onPress={() => run(save)}
        />
      }
    >
      <Text>
        A report lets VolleyReel’s makers measure and improve how rallies are found, without your
        video.
      </Text>
      <Text>
        It holds no picture, no sound, no name and no path. It holds only numbers: where the ball
        seemed to be, where things moved, how loud it was, and when your rallies begin and end.
      </Text>
      <Text>Nothing is sent. You get a file, and choose whether to pass it on.</Text>
      {project.clips.some(isPossible) && (
        <Notice message="It helps most once you have added the missed rallies and answered the possible ones." />
      )}
      {state.status === 'ready' ? (
        <Text colour="textMuted">
          The file will be about {formatBytes(state.features.picture.length)}.
        </Text>
      ) : (
        <FeaturesPending state={state} />
      )}
    </Dialog>
  );
}
