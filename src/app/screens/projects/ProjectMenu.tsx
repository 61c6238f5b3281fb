import type { ReactElement } from 'react';
import { i18n } from '../../../core/i18n';
import type { ProjectSummary } from '../../../store/library';
import { ItemMenu } from '../../components/ItemMenu';
import { deleteProject, duplicateProject, renameProject } from '../../state/projects';

interface Props {
  readonly project: ProjectSummary;
  readonly onClose: () => void;
}

export const ProjectMenu = ({ project, onClose }: Props): ReactElement => (
  <ItemMenu
    name={project.name}
    rename={{
      title: i18n.t('Rename project'),
      label: i18n.t('Project name'),
      act: (name) => renameProject(project.id, name),
    }}
    duplicate={{
      hint: i18n.t('A second version to edit. The video is not copied.'),
      act: () => duplicateProject(project.id),
    }}
    erase={{
      title: i18n.t('Delete this project?'),
      warning: i18n.t(
        'The rallies and score of “{name}” will be gone for good. Your recording, and the reels you have exported, stay where they are.',
        { name: project.name },
      ),
      label: i18n.t('Delete project'),
      act: () => deleteProject(project),
    }}
    onClose={onClose}
  />
);
