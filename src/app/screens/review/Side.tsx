import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isFiltering } from '../../../core/filter';
import { ToastArea } from '../../components/Toasts';
import { useFilter } from '../../state/filter';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { MatchesOffer } from '../game-range/MatchesOffer';
import { ClipList } from './ClipList';
import { Dock } from './Dock';
import { EditPanel } from './EditPanel';
import type { ReviewLayout } from './layout';
import { Filters, ListHeading } from './ListHeading';
import { NoRallies } from './NoRallies';
import { PaddingPanel } from './PaddingPanel';
import { ReelBar } from './ReelBar';
import { TagPanel } from './TagPanel';
import { useHasNoClips, useSession, useSessionState } from './use-session';

interface Props {
  readonly layout: ReviewLayout;
}

/** The list, and the one panel that is open. On a phone, the larger panels take the list's place. */
export function Side({ layout: { shape } }: Props): ReactElement {
  const styles = useStyles();
  const { player } = useSession();
  const panel = useSessionState((state) => state.panel);
  const empty = useHasNoClips();
  const takesOver = shape !== 'laptop' && (panel === 'edit' || panel === 'padding');
  // Edit needs the heading's room, unless that has a filter to show.
  const withHeading = useFilter(
    ({ filter }) => !(takesOver && panel === 'edit') || isFiltering(filter),
  );
  return (
    <>
      <View style={styles.fill}>
        {!empty && withHeading && <ListHeading />}
        {panel === 'filter' && (
          <Sheet>
            <Filters />
          </Sheet>
        )}
        {!takesOver && <View style={styles.list}>{empty ? <NoRallies /> : <ClipList />}</View>}
        {panel && panel !== 'filter' && (
          <Sheet key={panel}>
            {panel === 'tags' && <TagPanel />}
            {panel === 'edit' && <EditPanel />}
            {panel === 'padding' && <PaddingPanel />}
          </Sheet>
        )}
        {!panel && <MatchesOffer onSeek={(timeMs) => player.seek(timeMs)} />}
        <ToastArea />
      </View>
      {shape === 'upright' && (!empty || panel) && <Dock />}
      {(shape === 'upright' || !takesOver) && <ReelBar />}
    </>
  );
}

/** As high as its contents, for which the list gives way. Beyond that it scrolls. */
function Sheet({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.sheet} contentContainerStyle={styles.inside}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  list: { flex: 1, overflow: 'hidden' },
  sheet: {
    flexGrow: 0,
    margin: SPACE.xs,
    borderRadius: RADIUS.m,
    backgroundColor: colours.surface,
  },
  inside: { padding: SPACE.s },
}));
