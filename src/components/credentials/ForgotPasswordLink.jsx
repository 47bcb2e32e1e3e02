import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../Button';

export const ForgotPasswordLink = ({ email }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      size="small"
      label={t('signIn.forgotPassword')}
      onPress={() => navigation.navigate('ResetPassword', { email })}
      style={styles.forgotPassword}
    />
  );
};

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
