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
  const name = useProject(({ name, simulated }) => (simulated ? `Simulated · ${name}` : name));
  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
      <AnalysisNotes>
        <View style={styles.title}>
          <Heading level={1}>Review</Heading>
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
        label="More"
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
    withRedo && canRedo && { icon: Redo2, label: 'Redo', onPress: () => redoEdit(session) },
    {
      icon: Plus,
      label: 'Add rally',
      hint: 'One that was missed, where the video is now.',
      onPress: () => addAtPlayhead(session),
    },
    {
      icon: SlidersHorizontal,
      label: 'Time around rallies',
      hint: 'Padding before the serve and after the point.',
      onPress: () => session.store.setState({ panel: 'padding' }),
    },
    {
      icon: Trophy,
      label: 'Best minutes',
      hint: 'A short reel of the best rallies.',
      onPress: () => showBestMinutes(navigation),
    },
    anyLeftOut && { icon: Eye, label: 'Put every rally back', onPress: putEveryRallyBack },
    {
      icon: MoveHorizontal,
      label: 'Change the game range',
      hint: 'Also ignored sections, and which court is yours.',
      onPress: () => navigation.navigate('GameRange'),
    },
    !isAnalysing && {
      icon: RefreshCw,
      label: 'Analyse again',
      hint: 'Keeps the clips that you checked or edited.',
      onPress: analyseProject,
    },
    { icon: CircleQuestionMark, label: 'Help', onPress: () => navigation.navigate('Help') },
  ];
  return <Menu title="More" items={items.filter((item) => item !== false)} onClose={onClose} />;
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
