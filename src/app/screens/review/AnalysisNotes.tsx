import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { whyAnalyseAgain } from '../../../core/analysed';
import { wordIfAny } from '../../../core/messages';
import { filmingAdvice, POOR_QUALITY } from '../../../core/messages/quality';
import { Button } from '../../components/Button';
import { Pressable } from '../../components/Pressable';
import { Caption, Text } from '../../components/Text';
import { analyseProject } from '../../enter-project';
import { useProject } from '../../state/project';
import { LINE, makeStyles, SPACE, TARGET, useColours } from '../../theme';

interface Props {
  /** There is room for the advice and the list together. */
  readonly roomy: boolean;
  /** The list of clips. On a phone, the advice takes its place while it is open. */
  readonly children: ReactNode;
}

/** What the list of clips cannot show: that a part was not analysed, or that all of it was hard to read. */
export function AnalysisNotes({ roomy, children }: Props): ReactElement {
  const styles = useStyles();
  const { flagText, text } = useColours();
  const quality = useProject((project) => project.quality);
  const [hidden, setHidden] = useState(false);
  const advice = quality && !hidden ? filmingAdvice(quality) : [];
  const [unfolded, setUnfolded] = useState(roomy);
  const open = unfolded && advice.length > 0;
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      <NotAnalysed />
      {advice.length > 0 && (
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={() => setUnfolded(!open)}
          style={({ pressed }) => [styles.note, pressed && styles.pressed]}
        >
          <TriangleAlert size={20} color={flagText} aria-hidden />
          <View style={styles.fill}>
            <Text variant="tag">Hard to read: rallies may be missing</Text>
            {!open && <Caption numberOfLines={1}>{advice.map(({ why }) => why).join(' ')}</Caption>}
          </View>
          <Chevron size={22} color={text} aria-hidden />
        </Pressable>
      )}
      {open && (
        <ScrollView tabIndex={0} style={[styles.unfolded, roomy ? styles.capped : styles.fill]}>
          <View style={styles.margins}>
            <FilmingAdvice intro={POOR_QUALITY} />
            <Button kind="quiet" label="Hide this note" onPress={() => setHidden(true)} />
          </View>
        </ScrollView>
      )}
      {(roomy || !open) && children}
    </>
  );
}

/** Why a recording was hard to read, and how to film the next one. Nothing for a good recording. */
export function FilmingAdvice({ intro }: { readonly intro?: string }): ReactElement | null {
  const styles = useStyles();
  const quality = useProject((project) => project.quality);
  if (quality?.grade !== 'poor') return null;
  return (
    <View style={styles.advice}>
      <Caption colour="text">{intro ?? 'This recording was hard to read.'}</Caption>
      {filmingAdvice(quality).map(({ why, nextTime }) => (
        <Caption key={why} colour="text">
          <Text variant="tag">{why}</Text> {nextTime}
        </Caption>
      ))}
    </View>
  );
}

/** Nothing, unless the game range or the court has changed since the last analysis. */
export function NotAnalysed(): ReactElement | null {
  const styles = useStyles();
  const { flagText } = useColours();
  const message = useProject((project) => wordIfAny(whyAnalyseAgain(project)));
  if (!message) return null;
  return (
    <View role="status" style={styles.note}>
      <TriangleAlert size={20} color={flagText} aria-hidden />
      <Text variant="tag" style={styles.fill}>
        {message}
      </Text>
      <Button kind="quiet" label="Analyse" onPress={analyseProject} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  fill: { flex: 1 },
  note: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    backgroundColor: colours.surface,
    borderTopWidth: LINE.thin,
    borderColor: colours.line,
  },
  pressed: { backgroundColor: colours.fill },
  unfolded: { backgroundColor: colours.surface },
  capped: { flexGrow: 0, maxHeight: '30%' },
  margins: { paddingHorizontal: SPACE.l },
  advice: { gap: SPACE.s },
}));
