import type { ReactElement } from 'react';
import { i18n } from '../../core/i18n';
import type { FeaturesState } from '../state/features';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Caption } from './Text';

type Pending = Exclude<FeaturesState, { status: 'ready' }>;

export function FeaturesPending({ state }: { readonly state: Pending }): ReactElement {
  if (state.status === 'failed') return <Notice tone="error" message={state.message} />;
  return (
    <>
      <Caption>
        {i18n.t('Reading the analysis. If its cache was cleared, this takes as long as analysing.')}
      </Caption>
      <ProgressBar label={i18n.t('Reading the analysis')} share={state.progress} />
    </>
  );
}
