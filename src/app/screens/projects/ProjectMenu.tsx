import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { projectNameSchema } from '../../../core/project';
import type { ProjectSummary } from '../../../store/library';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { explain, notify } from '../../state/notices';
import { deleteProject, duplicateProject, renameProject } from '../../state/projects';
import { useAction } from '../../use-action';

interface Props {
  readonly project: ProjectSummary;
  readonly onClose: () => void;
}

/** Its three steps share one dialog, because iOS cannot show a modal while another is leaving. */
export function ProjectMenu({ project, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [name, setName] = useState(project.name);
  const [failure, setFailure] = useState<string | null>(null);
  const { busy, run } = useAction((error) => setFailure(explain(error)));

  const checked = projectNameSchema.safeParse(name);
  const rename = (): void => {
    if (checked.success) run(() => renameProject(project.id, checked.data).then(onClose));
  };
  const duplicate = async (): Promise<void> => {
    const copy = await duplicateProject(project.id);
    onClose();
    notify(i18n.t('Added “{name}”.', { name: copy.name }));
  };
  const titles = {
    menu: project.name,
    rename: i18n.t('Rename project'),
    delete: i18n.t('Delete this project?'),
  };
  return (
    <Dialog title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <Row icon={PencilLine} label={i18n.t('Rename')} onPress={() => setStep('rename')} />
          <Row
            icon={Copy}
            label={i18n.t({ id: 'Duplicate (make a copy)', message: 'Duplicate' })}
            hint={i18n.t('A second version to edit. The video is not copied.')}
            disabled={busy}
            onPress={() => run(duplicate)}
          />
          <Row
            last
            icon={Trash}
            label={i18n.t('Delete')}
            colour="danger"
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && (
        <>
          <Field
            autoFocus
            selectTextOnFocus
            label={i18n.t('Project name')}
            value={name}
            error={checked.error?.issues[0]?.message}
            onChangeText={setName}
            onSubmitEditing={rename}
          />
          <Button
            kind="primary"
            label={i18n.t('Save')}
            busy={busy}
            disabled={!checked.success}
            onPress={rename}
          />
        </>
      )}
      {step === 'delete' && (
        <>
          <Text>
            {i18n.t(
              'The rallies and score of “{name}” will be gone for good. Your recording, and the reels you have exported, stay where they are.',
              { name: project.name },
            )}
          </Text>
          <Button
            kind="danger"
            icon={Trash}
            label={i18n.t('Delete project')}
            busy={busy}
            onPress={() => run(() => deleteProject(project).then(onClose))}
          />
          <Button label={i18n.t('Keep it')} onPress={onClose} />
        </>
      )}
      {failure && <Notice tone="error" message={failure} />}
    </Dialog>
  );
}
