import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ReelsScreen(): ReactElement {
  return (
    <Screen title="Reels" tab>
      {null}
    </Screen>
  );
}
