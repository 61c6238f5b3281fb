import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../core/project';
import { toMatchTime } from '../../../core/timeline/cut';
import { Still } from '../../components/Still';
import { cutFor } from '../../state/project';
import { LINE, makeStyles, useLayout } from '../../theme';

const MOMENTS = [1 / 6, 1 / 2, 5 / 6];

/** Three pictures from along the reel. */
export function FilmStrip({ project }: { readonly project: Project }): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const cut = cutFor(project);
  return (
    <View style={styles.strip}>
      {MOMENTS.map((share) => (
        <Still
          key={share}
          sources={project.sources}
          timeMs={Math.floor(toMatchTime(cut, share * cut.durationMs))}
          height={wide ? 160 : 120}
          style={styles.frame}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  strip: {
    flexDirection: 'row',
    gap: LINE.thick,
    padding: LINE.thick,
    backgroundColor: colours.video,
  },
  frame: { flex: 1 },
}));
