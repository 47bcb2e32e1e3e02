import { useTranslation } from 'react-i18next';
import { SignedOutState } from '../../components/SignedOutState';

export const SignedOutNotifications = () => {
  const { t } = useTranslation('messaging');
  return (
    <SignedOutState
      icon="bell"
      title={t('inbox.signedOut.title')}
      message={t('inbox.signedOut.message')}
    />
  );
};
