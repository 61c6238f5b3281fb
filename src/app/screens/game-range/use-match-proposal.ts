import { useMemo } from 'react';
import { isWorthOffering, proposeMatches, type MatchProposal } from '../../../core/matches/propose';
import { useIsAnalysing } from '../../state/analysis-progress';
import { useSettledProject } from '../../state/settled-project';

/** The matches in the open project's game range. Null unless accepting them would change something. */
export function useMatchProposal(): MatchProposal | null {
  const isAnalysing = useIsAnalysing();
  const project = useSettledProject();
  return useMemo(() => {
    const proposal = isAnalysing ? null : proposeMatches(project);
    return proposal && isWorthOffering(proposal) ? proposal : null;
  }, [isAnalysing, project]);
}
