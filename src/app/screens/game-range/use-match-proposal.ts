import { useMemo } from 'react';
import { isWorthOffering, proposeMatches, type MatchProposal } from '../../../core/matches/propose';
import { useIsAnalysing } from '../../state/analysis-progress';
import { useOpenProject, useProject } from '../../state/project';

/** The matches in the open project's game range. Null unless accepting them would change something. */
export function useMatchProposal(): MatchProposal | null {
  const isAnalysing = useIsAnalysing();
  const project = useProject((shown) => useOpenProject.getState().beforeDrag ?? shown);
  return useMemo(() => {
    const proposal = isAnalysing ? null : proposeMatches(project);
    return proposal && isWorthOffering(proposal) ? proposal : null;
  }, [isAnalysing, project]);
}
