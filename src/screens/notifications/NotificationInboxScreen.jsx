import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/useNotifications';
import { useSession } from '../../hooks/useSession';
import { useUnreadNotificationCount } from '../../hooks/useUnreadCounts';
import { openNotificationTarget } from '../../routes/notificationKinds';
import { spacing } from '../../theme';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { SignedOutNotifications } from './SignedOutNotifications';

const MarkAllReadButton = () => {
  const { t } = useTranslation('messaging');
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();

  if (isOffline) {
    return <Notice icon="wifi-off" message={t('inbox.offline')} />;
  }
  return (
    <Button
      variant="link"
      icon="check"
      label={t('inbox.markAllRead')}
      busy={isPending}
      onPress={() => markRead(undefined, { onError: showErrorToast })}
      style={styles.markAllButton}
    />
  );
};

const NotificationList = ({ navigation }) => {
  const { t } = useTranslation('messaging');
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const canAskPermission =
    useNotificationPermission().status === 'undetermined';
  const hasUnread = useUnreadNotificationCount() > 0;
  const hasHeader = query.data && (canAskPermission || hasUnread);

  const openNotification = notification => {
    if (!notification.readAt) {
      markRead(notification.id);
    }
    openNotificationTarget(navigation, notification);
  };

  return (
    <PagedList
      query={query}
      grouped
      header={
        hasHeader && (
          <>
            {canAskPermission && <PermissionNotice />}
            {hasUnread && <MarkAllReadButton />}
          </>
        )
      }
      renderItem={({ item }) => (
        <NotificationRow
          notification={item}
          onPress={() => openNotification(item)}
        />
      )}
      empty={{
        icon: 'bell',
        title: t('inbox.empty.title'),
        message: t('inbox.empty.message'),
      }}
    />
  );
};

export const NotificationInboxScreen = ({ navigation }) => {
  const { t } = useTranslation('messaging');
  const { isSignedIn } = useSession();
  const settingsButton = isSignedIn && (
    <IconButton
      icon="settings"
      label={t('inbox.openSettings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      header={<Header title={t('inbox.title')} actions={settingsButton} />}
      scroll={!isSignedIn}
    >
      {isSignedIn ? (
        <NotificationList navigation={navigation} />
      ) : (
        <SignedOutNotifications />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  markAllButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
