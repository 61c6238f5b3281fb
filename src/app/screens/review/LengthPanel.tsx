import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setCutOptions } from '../../../core/timeline/range';
import { Button } from '../../components/Button';
import { CutSliders } from '../../components/CutSliders';
import { Dialog } from '../../components/Dialog';
import { drag, endDrag, useProject } from '../../state/project';
import { SPACE } from '../../theme';
import { BestMinutes } from './BestMinutes';
import { useSession } from './session';

/** What makes the whole reel longer or shorter. */
export function LengthPanel(): ReactElement {
  return (
    <View style={styles.panel}>
      <Sliders />
      <Highlights />
    </View>
  );
}

function Sliders(): ReactElement {
  return (
    <CutSliders
      options={useProject()}
      onChange={(change) => drag((project) => setCutOptions(project, change))}
      onCommit={endDrag}
    />
  );
}

function Highlights(): ReactElement {
  const { player } = useSession();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const show = (): void => {
    player.pause();
    setOpen(true);
  };
  return (
    <>
      <Button icon={Trophy} label="Keep only the best minutes" onPress={show} />
      {open && (
        <Dialog title="Best minutes" onClose={close}>
          <BestMinutes onClose={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
