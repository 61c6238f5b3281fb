import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { Row } from './Row';

export interface MenuItem {
  readonly label: string;
  readonly hint?: string;
  readonly icon?: LucideIcon;
  /** It destroys something. */
  readonly danger?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

interface Props {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Also called just before the chosen item acts. */
  readonly onClose: () => void;
}

/** A list of actions. Mount it to show it. */
export function Menu({ title, items, onClose }: Props): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {items.map(({ danger, onPress, ...item }, index) => (
          <Row
            key={index}
            {...item}
            last={index === items.length - 1}
            colour={danger ? 'danger' : 'text'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
