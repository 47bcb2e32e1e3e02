import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Offers the system prompt or the phone's settings. Empty once the permission is granted. */
export const PermissionNotice = () => {
  const { t } = useTranslation('messaging');
  const { status, requestPermission, openSettings } =
    useNotificationPermission();

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off"
        title={t('permission.denied.title')}
        message={t('permission.denied.message')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: openSettings,
        }}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell"
        title={t('permission.undetermined.title')}
        message={t('permission.undetermined.message')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  return null;
};
