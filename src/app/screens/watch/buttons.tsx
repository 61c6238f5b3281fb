import CircleDot from 'lucide-react-native/icons/circle-dot';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Maximize from 'lucide-react-native/icons/maximize';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minimize from 'lucide-react-native/icons/minimize';
import Share from 'lucide-react-native/icons/share';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Snail from 'lucide-react-native/icons/snail';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { isFiltering } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import { IconButton } from '../../components/Button';
import { Tool } from '../../components/Tool';
import { fullScreen, type FullScreen } from '../../platform/full-screen';
import { formatRate, PlayButton, usePlayerState } from '../../player';
import { useRoutes } from '../../routes';
import { useFilter } from '../../state/filter';
import { useControls } from './controls-state';
import { useWatch, useWatchState } from './session';
import { beginSpotlight } from './spotlight';

interface ToolProps {
  readonly style?: StyleProp<ViewStyle>;
}

export function CloseButton(): ReactElement {
  const navigation = useRoutes();
  return (
    <IconButton
      icon={X}
      label={i18n.t({ id: 'Back (to the screen before)', message: 'Back' })}
      onPress={() => navigation.goBack()}
    />
  );
}

export function FilterButton(): ReactElement {
  const session = useWatch();
  const isOn = useFilter(({ filter }) => isFiltering(filter));
  return (
    <IconButton
      icon={ListFilter}
      label={i18n.t('Filter')}
      colour={isOn ? 'accentText' : 'text'}
      onPress={() => session.openSheet('filter')}
    />
  );
}

export const toggleFullScreen = (screen: FullScreen): void =>
  screen.isOn() ? screen.leave() : screen.enter();

/** Nothing where the app has no say in it. */
export const FullScreenButton = (): ReactElement | null =>
  fullScreen && <FullScreenToggle screen={fullScreen} />;

function FullScreenToggle({ screen }: { readonly screen: FullScreen }): ReactElement {
  const isOn = useSyncExternalStore(screen.onChange, screen.isOn);
  return (
    <IconButton
      icon={isOn ? Minimize : Maximize}
      label={isOn ? i18n.t('Leave full screen') : i18n.t('Full screen')}
      onPress={() => toggleFullScreen(screen)}
    />
  );
}

export function StepButtons(): ReactElement {
  const session = useWatch();
  const step = (by: 1 | -1) => () => session.step(by);
  return (
    <>
      <IconButton
        repeats
        filled
        icon={SkipBack}
        label={i18n.t('Previous rally')}
        onPress={step(-1)}
      />
      <PlayButton player={session.player} />
      <IconButton
        repeats
        filled
        icon={SkipForward}
        label={i18n.t('Next rally')}
        onPress={step(1)}
      />
    </>
  );
}

/** Half speed, then quarter speed, then the usual again. */
const slowerThan = (rate: number): number => (rate === 1 || rate === 0.5 ? rate / 2 : 1);

/** The tools that change how the picture is seen. */
export function ViewTools({ style }: ToolProps): ReactElement {
  const { player } = useWatch();
  const { viewport } = useControls();
  const rate = usePlayerState(player, (state) => state.rate);
  const isZoomed = useStore(viewport.store, ({ zoom }) => zoom > 1);
  return (
    <>
      <Tool
        icon={Snail}
        label={
          rate === 1 ? i18n.t({ id: 'Slow (slow playback)', message: 'Slow' }) : formatRate(rate)
        }
        aria-label={
          rate === 1
            ? i18n.t({ id: 'Slow (slow playback)', message: 'Slow' })
            : i18n.t('Speed, {rate}', { rate: formatRate(rate) })
        }
        colour={rate === 1 ? 'text' : 'accentText'}
        style={style}
        onPress={() => player.setRate(slowerThan(rate))}
      />
      <Tool
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={
          isZoomed
            ? i18n.t({ id: 'Fit (zoom out to the whole picture)', message: 'Fit' })
            : i18n.t('Zoom')
        }
        colour={isZoomed ? 'accentText' : 'text'}
        style={style}
        onPress={() => viewport.toggleZoom()}
      />
    </>
  );
}

/** The tools that act on the rally. */
export function RallyTools({ style }: ToolProps): ReactElement {
  const session = useWatch();
  const hasNote = useWatchState(({ entries, index }) => !!entries[index]?.clip.note);
  const hasRing = useWatchState(({ entries, index }) => !!entries[index]?.clip.spotlights.length);
  return (
    <>
      <Tool
        icon={CircleDot}
        label={i18n.t({ id: 'Spotlight (a ring round a player)', message: 'Spotlight' })}
        colour={hasRing ? 'star' : 'text'}
        style={style}
        onPress={() => beginSpotlight(session)}
      />
      <Tool
        icon={MessageSquareText}
        label={i18n.t({ id: 'Note (written on a rally)', message: 'Note' })}
        colour={hasNote ? 'accentText' : 'text'}
        style={style}
        onPress={() => session.openSheet('note')}
      />
      <Tool
        icon={Share}
        label={i18n.t({ id: 'Share (send to someone)', message: 'Share' })}
        style={style}
        onPress={() => session.openSheet('share')}
      />
    </>
  );
}
