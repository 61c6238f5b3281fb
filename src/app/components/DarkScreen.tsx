import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { DarkSystemBars } from '../platform/system-bars';
import { SchemeOverride } from '../theme';

/** Makes a screen dark whatever the system's scheme, and the bars round it while it is in front. */
export function DarkScreen({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <SchemeOverride value="dark">
      {useIsFocused() && <DarkSystemBars />}
      {children}
    </SchemeOverride>
  );
}
