import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isFiltering, needsScore } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import type { Project } from '../../../core/project';
import { rallyNumbers } from '../../../core/reel/entries';
import { hasScore, pointsByClip, scoreOf } from '../../../core/score/score';
import { Text } from '../../components/Text';
import { useIsAnalysing } from '../../state/analysis-progress';
import { useSettledProject } from '../../state/settled-project';
import { SPACE } from '../../theme';
import { MoreComing } from './AnalysisNotes';
import { rowHeightAt, type RowData } from './ClipRow';
import { listedClips, type Listing } from './listing';
import type { ClipView } from './order';
import { pointTextOf } from './row-text';
import { RowPlace } from './RowPlace';
import { useSelectionInView } from './use-selection-in-view';
import { useListing, useSession } from './use-session';

const emptyViews = (): Record<ClipView, string> => ({
  all: i18n.t('No rallies yet.'),
  flagged: i18n.t('Nothing is flagged. Preview the reel, or clear the filter to check every clip.'),
  possible: i18n.t(
    'No possible rally is left. Preview the reel, or clear the filter to check every clip.',
  ),
  kept: i18n.t('No rally is in the reel. Clear the filter to bring one in.'),
  leftOut: i18n.t('Every rally is in the reel.'),
  removed: i18n.t('No clip is removed. Remove any that is not a rally, and it is listed here.'),
});

function whyEmpty(project: Project, { view, filter }: Listing): string {
  if (!isFiltering(filter)) return emptyViews()[view];
  if (needsScore(filter) && !hasScore(project)) {
    return i18n.t('This filter needs the score. Turn it on under Score, or clear the filter.');
  }
  return filter.starred && !project.clips.some((clip) => clip.starred)
    ? i18n.t(
        'Nothing is starred yet. Clear the filter, and tap the star of each rally that you like.',
      )
    : i18n.t('No rally fits this filter. Turn a part of it off, or clear it.');
}

const keyOf = ({ clip }: RowData): string => clip.id;

/** Each clip's row, worked out once for a version of the project, so that filtering only picks. */
function rowsOf(project: Project): Map<string, RowData> {
  const [numbers, points] = [rallyNumbers(project), pointsByClip(project)];
  const namesSets = points.size > 0 && scoreOf(project).sets.length > 1;
  return new Map(
    project.clips.map((clip) => {
      const point = points.get(clip.id);
      const words = point && pointTextOf(project, point, namesSets);
      return [clip.id, { clip, number: numbers.get(clip.id), ...words }];
    }),
  );
}

export function ClipList(): ReactElement {
  const project = useSettledProject();
  // The chip that was tapped is drawn first, and the list in a later frame.
  const listing = useDeferredValue(useListing());
  const all = useMemo(() => rowsOf(project), [project]);
  const rows = useMemo(
    () => listedClips(project, listing).flatMap(({ id }) => all.get(id) ?? []),
    [project, listing, all],
  );
  if (rows.length) return <Rows rows={rows} listing={listing} />;
  return (
    <Text colour="textMuted" style={styles.nothing}>
      {whyEmpty(project, listing)}
    </Text>
  );
}

interface RowsProps {
  readonly rows: readonly RowData[];
  readonly listing: Listing;
}

function Rows({ rows, listing }: RowsProps): ReactElement {
  const session = useSession();
  const list = useRef<LegendListRef>(null);
  const height = rowHeightAt(useWindowDimensions().fontScale);
  const [first] = useState(() => rows.findIndex(({ clip }) => clip === session.selected));
  // Deferred, so that it still holds for the analysis's last rallies.
  const rowsArrive = useDeferredValue(useIsAnalysing());
  useSelectionInView(list, rows, listing);
  const renderItem = useCallback(
    ({ item }: { item: RowData }) => <RowPlace row={item} height={height} />,
    [height],
  );
  return (
    <LegendList
      ref={list}
      data={rows}
      extraData={height}
      keyExtractor={keyOf}
      renderItem={renderItem}
      estimatedItemSize={height}
      getFixedItemSize={useCallback(() => height, [height])}
      initialScrollIndex={first > 2 ? first - 1 : undefined}
      drawDistance={2 * height}
      // An analysis can bring rallies that belong above those in view.
      maintainVisibleContentPosition={rowsArrive}
      recycleItems
      ListFooterComponent={MoreComing}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nothing: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACE.l },
});
