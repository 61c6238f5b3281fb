import type { ReactElement } from 'react';
import { currentProject } from '../../../state/project';
import { LINE } from '../../../theme';
import { lanesOf } from '../../../timeline/Backdrop';
import { Strip } from '../../../timeline/Strip';
import { MARK_SIZE } from '../ClipMark';
import { clipAt } from '../clips';
import { useSession } from '../use-session';
import { Blocks } from './Blocks';
import { Handles } from './Handles';

const LANES = { compact: lanesOf(36, MARK_SIZE, 24), roomy: lanesOf(56, MARK_SIZE, 40) };

/** The strip with the clips on it, and the selected one's trim handles. */
export function ClipStrip({ roomy }: { readonly roomy: boolean }): ReactElement {
  const session = useSession();
  const lanes = LANES[roomy ? 'roomy' : 'compact'];
  const select = (timeMs: number): void => {
    const clip = clipAt(currentProject(), timeMs);
    if (clip) session.store.setState({ selectedId: clip.id });
  };
  return (
    <Strip
      viewport={session.viewport}
      lanes={lanes}
      onTap={select}
      marks={(scale) => <Blocks scale={scale} lanes={lanes} />}
      handles={(scale) => <Handles scale={scale} height={lanes.curve.top - LINE.thick} />}
    />
  );
}
