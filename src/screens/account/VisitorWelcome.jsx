import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientBlock } from '../../components/GradientBlock';
import { spacing } from '../../theme';

export const VisitorWelcome = () => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();

  return (
    <GradientBlock style={styles.block}>
      <AppText role="heading" variant="title" color="textInverse">
        {t('visitor.title')}
      </AppText>
      <AppText color="textInverse" style={styles.message}>
        {t('visitor.message')}
      </AppText>
      <Button
        variant="accent"
        label={t('common:actions.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="outline"
        label={t('common:actions.createAccount')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
    </GradientBlock>
  );
};

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
