import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { FeaturesState } from '../../state/features';

type Pending = Exclude<FeaturesState, { status: 'ready' }>;

export function FeaturesPending({ state }: { readonly state: Pending }): ReactElement {
  if (state.status === 'failed') return <Notice tone="error" message={state.message} />;
  return <ProgressBar label="Reading the analysis" share={state.progress} />;
}
