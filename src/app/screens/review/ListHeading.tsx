import Flag from 'lucide-react-native/icons/flag';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFiltering } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import { formatTime } from '../../../core/time';
import { Chip } from '../../components/Chip';
import { Caption, Text } from '../../components/Text';
import { Tool } from '../../components/Tool';
import { ActiveFilter, FilterPanel, FilterPill } from '../../filter';
import { clipCountOf, cutFor, useProject } from '../../state/project';
import { useSettledProject } from '../../state/settled-project';
import { SPACE, TARGET } from '../../theme';
import { clipsInGame } from './listing';
import { clipsIn, type ClipView } from './order';
import { useListing, useSession, useSessionState } from './use-session';

const viewNames = (): Record<ClipView, string> => ({
  all: i18n.t('All'),
  flagged: i18n.t('Flagged'),
  possible: i18n.t({ id: 'Possible (possible rallies)', message: 'Possible' }),
  kept: i18n.t('Kept'),
  leftOut: i18n.t('Not in the reel'),
  removed: i18n.t({ id: 'Removed (clips)', message: 'Removed' }),
});

const countedName = (view: 'flagged' | 'possible', count: number): string =>
  view === 'flagged' ? i18n.t('Flagged {count}', { count }) : i18n.t('Possible {count}', { count });

function useCountOf(): (view: ClipView) => number {
  const project = useSettledProject();
  const { threshold } = useListing();
  return (view) => clipsIn(view, clipsInGame(project), threshold).length;
}

/** Above the list: the reel's length, or else the filter that is on, and the way to the filters. */
export function ListHeading(): ReactElement {
  const session = useSession();
  const { view, filter } = useListing();
  const panel = useSessionState((state) => state.panel);
  const count = useCountOf();
  const toggleFilters = useCallback(() => session.togglePanel('filter'), [session]);
  const isNarrowed = view !== 'all' || isFiltering(filter);
  const doubt = (['flagged', 'possible'] as const).find(count);
  return (
    <View style={styles.heading}>
      <View style={styles.lead}>
        {(!isNarrowed || panel === 'padding') && <Total />}
        <ActiveFilter />
        {view !== 'all' && (
          <FilterPill
            words={viewNames()[view]}
            detail={i18n.t('{count, plural, one {# clip} other {# clips}}', { count: count(view) })}
            onClear={() => session.setView('all')}
          />
        )}
      </View>
      {doubt && !isNarrowed && panel !== 'filter' && (
        <Tool
          icon={Flag}
          colour="flagText"
          label={countedName(doubt, count(doubt))}
          onPress={() => session.setView(doubt)}
        />
      )}
      <Tool
        icon={ListFilter}
        label={i18n.t('Filter')}
        open={panel === 'filter'}
        onPress={toggleFilters}
      />
    </View>
  );
}

function Total(): ReactElement {
  const length = useProject((project) => formatTime(cutFor(project).durationMs));
  const rallies = useProject((project) => clipCountOf(cutFor(project)));
  return (
    <View style={styles.total}>
      <Text testID="total" variant="label" numberOfLines={1}>
        {i18n.t('Reel {length}', { length })}
      </Text>
      <Caption numberOfLines={1}>
        {i18n.t('{count, plural, one {# rally} other {# rallies}}', { count: rallies })}
      </Caption>
    </View>
  );
}

/** The views, by what has become of a clip, and the filters, by what happened in it. */
export function Filters(): ReactElement {
  const { view, filter } = useListing();
  const count = useCountOf();
  const views = (Object.keys(viewNames()) as ClipView[]).filter(
    (it) => (it !== 'possible' && it !== 'leftOut') || it === view || count(it) > 0,
  );
  const labelOf = (it: ClipView): string =>
    (it === 'flagged' || it === 'possible') && count(it)
      ? countedName(it, count(it))
      : viewNames()[it];
  return (
    <View style={styles.filters}>
      <FilterPanel />
      <Caption>{i18n.t('Clips to show')}</Caption>
      <View role="radiogroup" aria-label={i18n.t('Clips to show')} style={styles.views}>
        {views.map((it) => (
          <ViewChip
            key={it}
            view={it}
            label={labelOf(it)}
            selected={it === view && !isFiltering(filter)}
          />
        ))}
      </View>
    </View>
  );
}

const ViewChip = memo(function ViewChip(props: {
  view: ClipView;
  label: string;
  selected: boolean;
}) {
  const { view, ...chip } = props;
  const session = useSession();
  return <Chip compact {...chip} onPress={() => session.setView(view)} />;
});

const styles = StyleSheet.create({
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  lead: { flex: 1, flexDirection: 'row' },
  total: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: SPACE.s },
  filters: { gap: SPACE.xs },
  views: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
