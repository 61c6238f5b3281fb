import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useControls, useControlsState } from './controls-state';

const FADE_MS = 200;
/** The tap that brings the controls back must not press one too, nor may the second of a double tap. */
const NUMB_MS = 350;

interface Props {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Controls that lie on the picture. They fade while it plays untouched, and a finger then misses them. */
export function Fading({ style, children }: Props): ReactElement {
  const controls = useControls();
  const idle = useControlsState((state) => state.idle);
  const hasMouse = useControlsState((state) => state.hasMouse);
  const [numb, setNumb] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNumb(idle), idle ? FADE_MS : NUMB_MS);
    return () => clearTimeout(timer);
  }, [idle]);
  const faded = useAnimatedStyle(() => ({
    opacity: withTiming(idle ? 0 : 1, { duration: FADE_MS }),
  }));
  const wake = (): void => controls.wake();
  return (
    <Animated.View style={[faded, numb && !hasMouse && { pointerEvents: 'none' }]}>
      <View testID="fading" style={style} onFocus={wake} onTouchStart={wake} onTouchMove={wake}>
        {children}
      </View>
    </Animated.View>
  );
}
