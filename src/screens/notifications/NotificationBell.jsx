import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useUnreadNotificationCount } from '../../hooks/useUnreadCounts';

export const NotificationBell = () => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell"
      label={t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('NotificationInbox')}
    />
  );
};
