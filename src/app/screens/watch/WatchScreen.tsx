import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function WatchScreen(): ReactElement {
  return <Screen title="Watch">{null}</Screen>;
}
