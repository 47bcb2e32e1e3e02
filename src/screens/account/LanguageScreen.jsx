import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';

// Each language is named in itself, so that its speakers find it.
const LANGUAGE_NAMES = { fr: 'Français', en: 'English' };

export const LanguageScreen = () => {
  const { t } = useTranslation('accounts');
  const { deviceLocale } = useAdapters();
  const { chosenLanguage, chooseLanguage } = useLanguage();

  return (
    <Screen header={<Header title={t('language.title')} />}>
      <View
        role="radiogroup"
        aria-label={t('language.title')}
        style={styles.options}
      >
        <OptionRow
          title={t('language.followPhone')}
          subtitle={LANGUAGE_NAMES[deviceLocale.getLanguage()]}
          selected={chosenLanguage === null}
          onPress={() => chooseLanguage(null)}
        />
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <OptionRow
            key={language}
            title={name}
            selected={chosenLanguage === language}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </View>
      <AppText variant="small" color="textMuted">
        {t('language.hint')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({ options: { gap: spacing.cardGap } });
