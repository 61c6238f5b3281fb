import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProjectSummary } from '../../../store/library';
import { SPACE, useLayout } from '../../theme';
import { ProjectCard } from './ProjectCard';

interface Props {
  readonly projects: readonly ProjectSummary[];
  /** How many there are without a search, which decides the size of the cards. */
  readonly total: number;
  readonly isShown: boolean;
  readonly onOpen: (project: ProjectSummary) => void;
  readonly onMenu: (project: ProjectSummary) => void;
}

/** The least width of a card. A phone shows a few projects large, and many two abreast. */
const CARD_WIDTH = { large: 260, small: 160 };
const FEW = 2;
const WORDS_HEIGHT = 116;

const keyOf = ({ id }: ProjectSummary): string => id;

/** The cards, of which only those in view are drawn and read. */
export function ProjectGrid({ projects, total, ...card }: Props): ReactElement {
  const { margin, wide, short } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const gap = wide ? SPACE.l : SPACE.m;
  const isLarge = !short && (wide || total <= FEW);
  const least = (isLarge ? CARD_WIDTH.large : CARD_WIDTH.small) * Math.max(1, fontScale);
  const columns = Math.max(1, Math.floor(width / least));
  const pictureHeight = Math.round(((width / columns - gap) * 9) / 16);
  return (
    <View
      role={projects.length ? 'list' : undefined}
      style={[styles.fill, { marginHorizontal: margin - gap / 2 }]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LegendList
          key={columns}
          data={projects}
          extraData={`${pictureHeight} ${card.isShown}`}
          numColumns={columns}
          keyExtractor={keyOf}
          estimatedItemSize={pictureHeight + WORDS_HEIGHT}
          recycleItems={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.fill}
          renderItem={({ item }) => (
            <View style={[styles.cell, { paddingHorizontal: gap / 2 }]}>
              <ProjectCard key={item.id} project={item} pictureHeight={pictureHeight} {...card} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { paddingTop: SPACE.xs, paddingBottom: SPACE.l },
});
