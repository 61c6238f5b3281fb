import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function HelpScreen(): ReactElement {
  return <Screen title="Help">{null}</Screen>;
}
