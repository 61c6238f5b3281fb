import Split from 'lucide-react-native/icons/split';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { Button, IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { edit, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE } from '../../theme';
import { headlineOf, ProposedMatches } from './ProposedMatches';
import { useMatchProposal } from './use-match-proposal';

interface Props {
  readonly onSeek: (timeMs: number) => void;
}

const decline = (): boolean =>
  edit(
    (project) => ({ ...project, matchesSettled: true }),
    i18n.t('Keeping the recording as one match'),
  );

/** One line for Review, until the user has answered it. Game range goes on offering the same. */
export function MatchesOffer(props: Props): ReactElement | null {
  return useProject((project) => project.matchesSettled) ? null : <Offer {...props} />;
}

function Offer({ onSeek }: Props): ReactElement | null {
  const styles = useStyles();
  const proposal = useMatchProposal();
  const [isOpen, setOpen] = useState(false);
  if (!proposal) return null;
  const close = (): void => setOpen(false);
  return (
    <View style={styles.line}>
      <Button
        kind="quiet"
        icon={Split}
        label={headlineOf(proposal)}
        onPress={() => setOpen(true)}
        style={styles.words}
      />
      <IconButton icon={X} label={i18n.t('Keep it as one match')} onPress={decline} />
      {isOpen && (
        <Dialog side title={headlineOf(proposal)} onClose={close}>
          <ProposedMatches proposal={proposal} kind="primary" onSeek={onSeek} onAccepted={close} />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACE.xs,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  words: { flexShrink: 1 },
}));
