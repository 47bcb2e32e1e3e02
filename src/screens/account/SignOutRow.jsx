import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useAuth } from '../../hooks/useAuth';

export const SignOutRow = () => {
  const { t } = useTranslation('accounts');
  const { signOut } = useAuth();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('signOut.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
