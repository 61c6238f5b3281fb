import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../core/i18n';
import { setCutOptions } from '../../../core/timeline/range';
import { Button } from '../../components/Button';
import { CutSliders } from '../../components/CutSliders';
import { Caption, Text } from '../../components/Text';
import { drag, endDrag, useProject } from '../../state/project';
import { useSession } from './use-session';

/** How much of the recording the reel keeps around every rally. */
export function PaddingPanel(): ReactElement {
  const session = useSession();
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" style={styles.title}>
          {i18n.t('Time around rallies')}
        </Text>
        <Button
          kind="quiet"
          label={i18n.t('Done')}
          onPress={() => session.togglePanel('padding')}
        />
      </View>
      <Sliders />
      <Caption>
        {i18n.t(
          'Padding is the time kept before the serve and after the point. A pause shorter than the gap is not cut out.',
        )}
      </Caption>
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
