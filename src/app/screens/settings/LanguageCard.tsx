import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { i18n } from '../../../core/i18n';
import { LANGUAGE_NAMES, languageSchema, type Language } from '../../../core/languages';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Caption } from '../../components/Text';
import { changeSettings, useSettings } from '../../state/settings';
import { useColours } from '../../theme';

const nameOf = (language: Language | null): string =>
  language ? LANGUAGE_NAMES[language] : i18n.t('Same as this device');

export function LanguageCard({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
  const chosen = useSettings((settings) => settings.language);
  const { accentText } = useColours();
  const [isOpen, setOpen] = useState(false);
  const choose = (language: Language | null): void => {
    setOpen(false);
    changeSettings({ language });
  };
  return (
    <Card style={style}>
      <Row
        last
        icon={Languages}
        label={i18n.t('Language')}
        hint={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={i18n.t('Language')} onClose={() => setOpen(false)}>
          <View>
            {[null, ...languageSchema.options].map((language) => (
              <Row key={language} label={nameOf(language)} onPress={() => choose(language)}>
                {language === chosen && (
                  <Check color={accentText} role="img" aria-label={i18n.t('In use')} />
                )}
              </Row>
            ))}
          </View>
          <Caption>
            {i18n.t(
              'The translations were made by a language model, and may have mistakes. The page “Translations” in VolleyReel’s documentation says how to correct one.',
            )}
          </Caption>
        </Dialog>
      )}
    </Card>
  );
}
