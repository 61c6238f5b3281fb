import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Hash from 'lucide-react-native/icons/hash';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isFiltering } from '../../../core/filter';
import { i18n } from '../../../core/i18n';
import { Tool } from '../../components/Tool';
import { useRoutes, type Navigation } from '../../routes';
import { chooseRallies } from '../../state/export-choice';
import { useFilter } from '../../state/filter';
import { cutFor, useProject } from '../../state/project';
import { LINE, makeStyles, SPACE } from '../../theme';

export function showBestMinutes(navigation: Navigation): void {
  chooseRallies('best');
  navigation.navigate('Export');
}

/** The ways on from Review. */
export function ReelBar(): ReactElement {
  const styles = useStyles();
  const navigation = useRoutes();
  const empty = useProject((project) => cutFor(project).durationMs === 0);
  const nothingToShow = useFilter(({ filter }) => empty && !isFiltering(filter));
  return (
    <View style={styles.bar}>
      <Tool
        icon={Hash}
        label={i18n.t({ id: 'Score (of a match)', message: 'Score' })}
        style={styles.tool}
        onPress={() => navigation.navigate('Score')}
      />
      <Tool
        icon={ChartColumn}
        label={i18n.t('Statistics')}
        style={styles.tool}
        onPress={() => navigation.navigate('Stats')}
      />
      <Tool
        icon={Trophy}
        label={i18n.t('Best minutes')}
        disabled={empty}
        style={styles.tool}
        onPress={() => showBestMinutes(navigation)}
      />
      <Tool
        icon={MonitorPlay}
        label={i18n.t('Preview')}
        disabled={nothingToShow}
        style={styles.tool}
        onPress={() => navigation.navigate('Preview')}
      />
      <Tool
        icon={Clapperboard}
        label={i18n.t('Export')}
        colour="accentText"
        style={styles.tool}
        onPress={() => navigation.navigate('Export')}
      />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  tool: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
}));
