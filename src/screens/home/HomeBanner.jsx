import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientBlock } from '../../components/GradientBlock';
import { useOpenDonate } from '../../hooks/useOpenDonate';
import { spacing } from '../../theme';

export const HomeBanner = () => {
  const { t } = useTranslation('donations');
  const openDonate = useOpenDonate();

  return (
    <GradientBlock style={styles.banner}>
      <AppText role="heading" variant="title" color="textInverse">
        {t('home.heroTitle')}
      </AppText>
      <AppText color="textInverse">{t('home.heroMessage')}</AppText>
      <Button
        variant="accent"
        size="small"
        icon="heart"
        label={t('home.donate')}
        onPress={() => openDonate()}
        style={styles.button}
      />
    </GradientBlock>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 6 },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
