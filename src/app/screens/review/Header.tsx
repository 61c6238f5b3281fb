import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { IconButton } from '../../components/Button';
import { Menu, type MenuItem } from '../../components/Menu';
import { Caption, Heading } from '../../components/Text';
import { UndoRedo } from '../../components/UndoRedo';
import { analyseProject } from '../../enter-project';
import { useRoutes } from '../../routes';
import { useIsAnalysing } from '../../state/analysis-progress';
import { useCanRedo, useProject } from '../../state/project';
import { SPACE, TARGET } from '../../theme';
import { AnalysisNotes } from './AnalysisNotes';
import { addAtPlayhead, isLeftOut, putEveryRallyBack, redoEdit, undoEdit } from './edits';
import { clipsInGame } from './listing';
import { showBestMinutes } from './ReelBar';
import { useSession } from './use-session';

interface Props {
  readonly roomy: boolean;
  /** More buttons. */
  readonly children?: ReactNode;
}

/** One line high, whatever it has to say, so that a note that comes or goes moves no row. */
export function Header({ roomy, children }: Props): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const name = useProject(({ name, simulated }) =>
    simulated ? i18n.t('Simulated · {name}', { name }) : name,
  );
  return (
    <View style={styles.header}>
      <IconButton
        icon={ArrowLeft}
        label={i18n.t({ id: 'Back (to the screen before)', message: 'Back' })}
        onPress={() => navigation.goBack()}
      />
      <AnalysisNotes>
        <View style={styles.title}>
          <Heading level={1}>
            {i18n.t({ id: 'Review (the screen for checking rallies)', message: 'Review' })}
          </Heading>
          <Caption numberOfLines={1} style={styles.name}>
            {name}
          </Caption>
        </View>
      </AnalysisNotes>
      {children}
      <UndoRedo
        withRedo={roomy}
        onUndo={() => undoEdit(session)}
        onRedo={() => redoEdit(session)}
      />
      <IconButton
        icon={EllipsisVertical}
        label={i18n.t('More')}
        onPress={() => session.showDialog({ kind: 'more' })}
      />
    </View>
  );
}

export function More({
  withRedo,
  onClose,
}: {
  withRedo: boolean;
  onClose: () => void;
}): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  const canRedo = useCanRedo();
  const isAnalysing = useIsAnalysing();
  const anyLeftOut = useProject((project) =>
    clipsInGame(project).clips.some((it) => isLeftOut(project, it)),
  );
  const items: (MenuItem | false)[] = [
    withRedo && canRedo && { icon: Redo2, label: i18n.t('Redo'), onPress: () => redoEdit(session) },
    {
      icon: Plus,
      label: i18n.t('Add rally'),
      hint: i18n.t('One that was missed, where the video is now.'),
      onPress: () => addAtPlayhead(session),
    },
    {
      icon: SlidersHorizontal,
      label: i18n.t('Time around rallies'),
      hint: i18n.t('Padding before the serve and after the point.'),
      onPress: () => session.store.setState({ panel: 'padding' }),
    },
    {
      icon: Trophy,
      label: i18n.t('Best minutes'),
      hint: i18n.t('A short reel of the best rallies.'),
      onPress: () => showBestMinutes(navigation),
    },
    anyLeftOut && { icon: Eye, label: i18n.t('Put every rally back'), onPress: putEveryRallyBack },
    {
      icon: MoveHorizontal,
      label: i18n.t('Change the game range'),
      hint: i18n.t('Also ignored sections, and which court is yours.'),
      onPress: () => navigation.navigate('GameRange'),
    },
    !isAnalysing && {
      icon: RefreshCw,
      label: i18n.t('Analyse again'),
      hint: i18n.t('Keeps the clips that you checked or edited.'),
      onPress: analyseProject,
    },
    { icon: CircleQuestionMark, label: i18n.t('Help'), onPress: () => navigation.navigate('Help') },
  ];
  return (
    <Menu title={i18n.t('More')} items={items.filter((item) => item !== false)} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  name: { flex: 1 },
});
