import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

/** Prompts a visitor to sign in or create an account. */
export const SignedOutState = stateProps => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <StateView
      icon="user"
      action={{
        label: t('actions.signIn'),
        size: 'regular',
        onPress: () => navigation.navigate('SignIn'),
      }}
      secondaryAction={{
        label: t('actions.createAccount'),
        onPress: () => navigation.navigate('CreateAccount'),
      }}
      {...stateProps}
    />
  );
};
