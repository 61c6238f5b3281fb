import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactElement } from 'react';
import { setReelShape, useReelShape } from '../state/reel';
import { Choice } from './Chip';

const SHAPES = [
  { value: 'wide', label: 'Wide', icon: RectangleHorizontal },
  { value: 'vertical', label: 'Vertical', icon: RectangleVertical },
] as const;

export function ShapeChoice(): ReactElement {
  const shape = useReelShape((state) => state.shape);
  return <Choice label="Shape" options={SHAPES} value={shape} onChange={setReelShape} />;
}
