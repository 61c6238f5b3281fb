import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function QueueScreen(): ReactElement {
  return <Screen title="Queue">{null}</Screen>;
}
