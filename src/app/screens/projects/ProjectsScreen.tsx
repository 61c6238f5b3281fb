import { useIsFocused } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { searchProjects, sortProjects } from '../../../core/project-list';
import type { ProjectSummary } from '../../../store/library';
import { Button, IconButton } from '../../components/Button';
import { LockedJobs } from '../../components/LockedJobs';
import { Poster } from '../../components/Poster';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { enterProject } from '../../enter-project';
import { device } from '../../platform/device';
import { useRoutes } from '../../routes';
import { lockedJobs } from '../../state/job-access';
import { useJobs } from '../../state/jobs';
import { notifyError } from '../../state/notices';
import { openProject } from '../../state/project';
import { importProject } from '../../state/projects';
import { changeSettings, useSettings } from '../../state/settings';
import { listProjects } from '../../state/stored-projects';
import { PAGE_WIDTH, SPACE, useLayout } from '../../theme';
import { useAction } from '../../use-action';
import { ListTools } from './ListTools';
import { ProjectGrid } from './ProjectGrid';
import { ProjectMenu } from './ProjectMenu';
import { QueueStrip } from './QueueStrip';
import { SampleButton } from './SampleButton';

/** Fewer are taken in at a glance. */
const SEARCH_FROM = 3;

export function ProjectsScreen(): ReactElement {
  const navigation = useRoutes();
  const focused = useIsFocused();
  const { margin, wide } = useLayout();
  const [projects, setProjects] = useState<readonly ProjectSummary[] | null>(null);
  const [menuFor, setMenuFor] = useState<ProjectSummary | null>(null);
  const [typed, setQuery] = useState('');
  const order = useSettings((settings) => settings.projectOrder);
  const { run } = useAction();
  // A recording that has been unlocked can show its picture.
  const lockedCount = useJobs(() => lockedJobs().length);

  useEffect(() => {
    if (!focused || menuFor) return;
    const refresh = (): void => void listProjects().then(setProjects, notifyError);
    refresh();
    // A recording may have been moved or deleted while the app was away.
    return device.onForegroundChange((foreground) => foreground && refresh());
  }, [focused, menuFor, lockedCount]);

  const total = projects?.length ?? 0;
  const query = total >= SEARCH_FROM ? typed : '';
  const shown = useMemo(
    () => sortProjects(searchProjects(projects ?? [], query), order),
    [projects, query, order],
  );

  const open = ({ id }: ProjectSummary): void => run(() => openProject(id).then(enterProject));
  const openFile = (): void => run(async () => (await importProject()) && enterProject());
  const startNew = (): void => {
    setQuery('');
    navigation.navigate('NewProject');
  };
  const newProject = (
    <Button kind="primary" icon={Plus} label={i18n.t('New project')} onPress={startNew} />
  );
  const isEmpty = projects?.length === 0;
  const isInHeader = wide && !isEmpty;
  return (
    <Screen
      tab
      title={i18n.t('Projects')}
      layout={isEmpty ? 'column' : 'fill'}
      actions={
        <>
          <IconButton
            icon={CircleQuestionMark}
            label={i18n.t('Help')}
            onPress={() => navigation.navigate('Help')}
          />
          <IconButton icon={FolderOpen} label={i18n.t('Open a project file')} onPress={openFile} />
          {isInHeader && <View style={styles.inHeader}>{newProject}</View>}
        </>
      }
      footer={
        !isInHeader && (
          <>
            {isEmpty && <SampleButton kind="outline" />}
            {newProject}
          </>
        )
      }
    >
      {isEmpty && (
        <Poster
          title={i18n.t('No projects yet')}
          message={i18n.t(
            'Choose a recording of a match. VolleyReel finds the rallies and cuts them into one reel, without uploading anything.',
          )}
        />
      )}
      {total > 0 && (
        <View style={[styles.page, { maxWidth: PAGE_WIDTH + 2 * margin }]}>
          <View style={[styles.top, { paddingHorizontal: margin }]}>
            <View style={[styles.tools, wide && styles.abreast]}>
              {total >= SEARCH_FROM && (
                <View style={wide && styles.search}>
                  <ListTools
                    query={query}
                    order={order}
                    onQuery={setQuery}
                    onOrder={(projectOrder) => changeSettings({ projectOrder })}
                  />
                </View>
              )}
              <QueueStrip />
            </View>
            <LockedJobs />
            {!shown.length && (
              <Text role="status" colour="textMuted">
                {i18n.t('No project or video has “{query}” in its name.', { query: query.trim() })}
              </Text>
            )}
          </View>
          <ProjectGrid
            projects={shown}
            total={total}
            isShown={focused}
            onOpen={open}
            onMenu={setMenuFor}
          />
        </View>
      )}
      {menuFor && <ProjectMenu project={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inHeader: { marginLeft: SPACE.s },
  page: { flex: 1, width: '100%', alignSelf: 'center' },
  top: { gap: SPACE.s, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
  tools: { gap: SPACE.s },
  abreast: { flexDirection: 'row', justifyContent: 'space-between' },
  search: { flex: 1, maxWidth: 420 },
});
