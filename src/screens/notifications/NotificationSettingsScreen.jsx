import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { ToggleRow } from '../../components/ToggleRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import {
  useNotificationPrefs,
  useSetNotificationToggle,
} from '../../hooks/useNotifications';
import { useSession } from '../../hooks/useSession';
import { NOTIFICATION_KINDS } from '../../routes/notificationKinds';
import { spacing } from '../../theme';
import { PermissionNotice } from './PermissionNotice';
import { SignedOutNotifications } from './SignedOutNotifications';

const Toggles = ({ prefs }) => {
  const { t } = useTranslation('messaging');
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const { status } = useNotificationPermission();
  const { mutate: setToggle } = useSetNotificationToggle({
    onError: showErrorToast,
  });

  return (
    <>
      <PermissionNotice />
      {isOffline && <Notice icon="wifi-off" message={t('settings.offline')} />}
      <RowGroup>
        {Object.entries(NOTIFICATION_KINDS).map(([kind, { toggle, icon }]) => (
          <ToggleRow
            key={kind}
            icon={icon}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.subtitle`)}
            value={prefs[toggle]}
            disabled={isOffline || status === 'denied'}
            onValueChange={isEnabled => setToggle({ toggle, isEnabled })}
          />
        ))}
      </RowGroup>
      <AppText variant="small" color="textMuted" style={styles.footnote}>
        {t('settings.footnote')}
      </AppText>
    </>
  );
};

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation('messaging');
  const { isSignedIn } = useSession();
  const query = useNotificationPrefs();

  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      onRefresh={isSignedIn ? query.refetch : undefined}
    >
      {isSignedIn ? (
        <QueryView query={query} skeleton={<SkeletonRows count={4} />}>
          {prefs => <Toggles prefs={prefs} />}
        </QueryView>
      ) : (
        <SignedOutNotifications />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
