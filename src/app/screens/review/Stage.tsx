import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Tool } from '../../components/Tool';
import { PlayButton, PlayerView, Transport } from '../../player';
import { useRoutes } from '../../routes';
import { SPACE } from '../../theme';
import { Dock } from './Dock';
import { addAtPlayhead } from './edits';
import type { ReviewLayout } from './layout';
import { ClipOverview } from './timeline/ClipOverview';
import { ClipStrip } from './timeline/ClipStrip';
import { useHasNoClips, useSession, useSessionState } from './use-session';

/** The picture and what moves it. A phone shows the finer controls only under Edit. */
export function Stage({ layout }: { readonly layout: ReviewLayout }): ReactElement {
  const { shape, pictureHeight } = layout;
  const { player } = useSession();
  const hasClips = !useHasNoClips();
  const upright = shape === 'upright';
  return (
    <View style={!upright && styles.fill}>
      <PlayerView player={player} style={upright ? { height: pictureHeight } : styles.fill} />
      {shape === 'laptop' ? <LaptopControls {...layout} /> : <PhoneControls {...layout} />}
      {shape === 'sideways' && hasClips && <Dock />}
    </View>
  );
}

function PhoneControls({ cramped }: ReviewLayout): ReactElement {
  const { player } = useSession();
  const editing = useSessionState((state) => state.panel === 'edit');
  if (!editing) {
    return (
      <View style={styles.row}>
        <PlayButton player={player} />
        <ClipOverview zooms={false} />
        <Watch />
      </View>
    );
  }
  return (
    <>
      <Transport player={player}>
        <AddRally />
      </Transport>
      <ClipStrip roomy={false} />
      {!cramped && (
        <View style={styles.row}>
          <ClipOverview zooms />
        </View>
      )}
    </>
  );
}

function LaptopControls({ cramped }: ReviewLayout): ReactElement {
  const { player } = useSession();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.transport}>
          <Transport player={player} />
        </View>
        <ClipOverview zooms />
        <Watch />
      </View>
      <ClipStrip roomy={!cramped} />
      <View style={styles.dock}>
        <Dock roomy>
          <AddRally style={styles.wideTool} />
        </Dock>
      </View>
    </>
  );
}

function Watch(): ReactElement {
  const session = useSession();
  const navigation = useRoutes();
  return (
    <Tool
      icon={Maximize}
      label={i18n.t({ id: 'Watch (play in full screen)', message: 'Watch' })}
      aria-label={i18n.t('Watch in full screen')}
      onPress={() => navigation.navigate('Watch', { clipId: session.selected?.id })}
    />
  );
}

function AddRally({ style }: { readonly style?: StyleProp<ViewStyle> }): ReactElement {
  const session = useSession();
  return (
    <Tool
      icon={Plus}
      label={i18n.t('Add rally')}
      style={style}
      onPress={() => addAtPlayhead(session)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  // A fixed width keeps the timeline still while the time's digits change.
  transport: { width: 290 },
  dock: { paddingVertical: SPACE.xs },
  wideTool: { minWidth: 64 },
});
