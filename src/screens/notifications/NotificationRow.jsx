import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getNotificationKind } from '../../routes/notificationKinds';
import { colors, radii, spacing } from '../../theme';

export const NotificationRow = ({ notification, onPress }) => {
  const { t } = useTranslation('messaging');
  const { formatRelativeTime } = useFormatters();
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, tone } = getNotificationKind(kind);
  const time = formatRelativeTime(createdAt);
  const isUnread = readAt === null;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={body}
      label={[isUnread && t('inbox.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      trailing={<View style={[styles.dot, isUnread && styles.unreadDot]} />}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <AppText
        variant="caption"
        color={isUnread ? 'primary' : 'textMuted'}
        style={styles.time}
      >
        {time}
      </AppText>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  unreadRow: { backgroundColor: colors.primaryWash },
  time: { marginTop: spacing.xs },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
});
