import { useIsFocused } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Poster } from '../../components/Poster';
import { Screen } from '../../components/Screen';
import { enterProject } from '../../enter-project';
import { device } from '../../platform/device';
import { useRoutes } from '../../routes';
import { useJobs } from '../../state/jobs';
import { notifyError } from '../../state/notices';
import { openProject } from '../../state/project';
import { importProject, listProjects, startSample, type ListedProject } from '../../state/projects';
import { LINE, makeStyles, SPACE } from '../../theme';
import { useAction } from '../../use-action';
import { ProjectMenu } from './ProjectMenu';
import { ProjectRow } from './ProjectRow';

export function ProjectsScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const focused = useIsFocused();
  const [projects, setProjects] = useState<readonly ListedProject[] | null>(null);
  const [menuFor, setMenuFor] = useState<ListedProject | null>(null);
  const [opening, sampling] = [useAction(), useAction()];
  const jobPhases = useJobs(({ jobs }) => jobs.map(({ phase }) => phase).join());

  useEffect(() => {
    if (!focused || menuFor) return;
    const refresh = (): void => void listProjects().then(setProjects, notifyError);
    refresh();
    // A recording may have been moved or deleted while the app was away.
    return device.onForegroundChange((foreground) => foreground && refresh());
  }, [focused, menuFor, jobPhases]);

  const open = ({ id }: ListedProject): void =>
    opening.run(() => openProject(id).then(enterProject));
  const openFile = (): void => opening.run(async () => (await importProject()) && enterProject());
  const trySample = (): void => sampling.run(() => startSample().then(enterProject));

  const sample = (kind: 'outline' | 'quiet'): ReactElement => (
    <Button kind={kind} label="Try a sample match" busy={sampling.busy} onPress={trySample} />
  );
  return (
    <Screen
      tab
      title="Projects"
      actions={
        <Button
          kind="quiet"
          icon={FolderOpen}
          label="Open"
          aria-label="Open a project file"
          style={styles.open}
          onPress={openFile}
        />
      }
      footer={
        <>
          {projects?.length === 0 && sample('outline')}
          <Button
            kind="primary"
            icon={Plus}
            label="New project"
            onPress={() => navigation.navigate('NewProject')}
          />
        </>
      }
    >
      {projects?.length === 0 && (
        <Poster
          title="No projects yet"
          message="Choose a recording of a match. VolleyReel finds the rallies and cuts them into one reel, without uploading anything."
        />
      )}
      {!!projects?.length && (
        <>
          <View role="list" style={styles.list}>
            {projects.map((project) => (
              <ProjectRow
                key={project.id}
                project={project}
                onOpen={() => open(project)}
                onMenu={() => setMenuFor(project)}
              />
            ))}
          </View>
          {!projects.some((project) => project.simulated) && sample('quiet')}
        </>
      )}
      {menuFor && <ProjectMenu project={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

const useStyles = makeStyles((colours) => ({
  open: { marginRight: -SPACE.m },
  list: { borderTopWidth: LINE.thick, borderColor: colours.text },
}));
