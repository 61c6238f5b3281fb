import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ReelScreen(): ReactElement {
  return <Screen title="Reel">{null}</Screen>;
}
