import { useTranslation } from 'react-i18next';

import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { SignedOutState } from '../components/SignedOutState';
import { useSession } from '../hooks/useSession';

/** Wraps a screen that needs a user. A link or an expired session can leave a visitor on it. */
export const requireSession = PrivateScreen => {
  const SessionGate = screenProps => {
    const { t } = useTranslation('accounts');
    return useSession().isSignedIn ? (
      <PrivateScreen {...screenProps} />
    ) : (
      <Screen header={<Header title={t('common:tabs.account')} />}>
        <SignedOutState
          icon="lock"
          title={t('sessionRequired.title')}
          message={t('sessionRequired.message')}
        />
      </Screen>
    );
  };
  return SessionGate;
};
