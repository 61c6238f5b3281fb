import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../../core/i18n';
import { wordIfAny } from '../../core/messages';
import { useLanguage } from '../language';
import { retrySaving, useSaving } from '../state/saving';
import { LINE, makeStyles, SPACE } from '../theme';
import { Button } from './Button';
import { Caption, Text } from './Text';

/** A failed save. It pushes the screens down and covers nothing, so space can be freed beneath it. */
export function Unsaved(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const problem = wordIfAny(useSaving((state) => state.problem));
  // It stays on show while the language is changed.
  useLanguage();
  if (problem === null) return null;
  return (
    <View role="alert" aria-live="assertive" style={[styles.banner, { marginTop: top }]}>
      <View style={styles.words}>
        <Text variant="label" colour="danger">
          {i18n.t('Your latest changes are not saved')}
        </Text>
        <Caption>
          {i18n.t('Keep the app open.')} {problem}
        </Caption>
      </View>
      <Button kind="danger" label={i18n.t('Save again')} onPress={() => void retrySaving()} />
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    backgroundColor: colours.surface,
    borderBottomWidth: LINE.thick,
    borderColor: colours.danger,
  },
  words: { flex: 1 },
}));
