import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../theme';
import { Court, Serve } from './Court';
import { Heading, Text } from './Text';

interface Props {
  readonly title: string;
  readonly message: string;
  readonly level?: 1 | 2;
  /** What is drawn on the court; a serve unless told otherwise. */
  readonly drawing?: ReactNode;
  /** Takes the place of the court. */
  readonly picture?: ReactNode;
  readonly children?: ReactNode;
}

/** Below these heights the picture would push the words, or what follows them, out of sight. */
const [ROOM, ROOM_WITH_MORE] = [600, 700];

/** Fills a screen that has nothing else to show: a court, what is the matter, and what to do. */
export function Poster(props: Props): ReactElement {
  const { title, message, level, drawing = <Serve />, picture, children } = props;
  const roomy = useWindowDimensions().height >= (children ? ROOM_WITH_MORE : ROOM);
  return (
    <View style={styles.poster}>
      {roomy && (picture ?? <Court>{drawing}</Court>)}
      <View style={styles.words}>
        <Heading level={level} variant="title">
          {title}
        </Heading>
        <Text colour="textMuted">{message}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl },
  words: { gap: SPACE.s },
});
