import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StatsScreen(): ReactElement {
  return <Screen title="Statistics">{null}</Screen>;
}
