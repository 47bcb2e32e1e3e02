import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, radii, shadows, spacing } from '../../theme';
import { Attachment } from './Attachment';
import { FailedMessageActions } from './FailedMessageActions';

const AVATAR_SIZE = 32;

const Caption = props => (
  <AppText variant="small" color="textMuted" {...props} />
);

const TeamMessage = ({
  messageId,
  body,
  attachmentUrl,
  sentAt,
  showsSender,
}) => {
  const { t } = useTranslation('messaging');
  const { formatTime } = useFormatters();

  return (
    <View style={styles.teamMessage}>
      <View style={styles.teamLine}>
        <View style={styles.avatar}>
          <Logo size={20} />
        </View>
        <View
          style={[
            styles.bubble,
            styles.teamBubble,
            attachmentUrl && styles.imageBubble,
          ]}
        >
          {showsSender && (
            <AppText variant="caption" color="primary">
              {t('thread.team')}
            </AppText>
          )}
          {attachmentUrl ? (
            <Attachment messageId={messageId} url={attachmentUrl} />
          ) : null}
          {body ? <AppText selectable>{body}</AppText> : null}
        </View>
      </View>
      <Caption style={styles.teamTime}>{formatTime(sentAt)}</Caption>
    </View>
  );
};

const UserMessage = ({ body, sentAt, status, clientMessageId, errorCode }) => {
  const { t } = useTranslation('messaging');
  const { formatTime } = useFormatters();
  const hasFailed = status === 'failed';

  return (
    <View style={styles.userMessage}>
      <View
        style={[
          styles.bubble,
          styles.userBubble,
          hasFailed && styles.failedBubble,
        ]}
      >
        <AppText selectable color={hasFailed ? 'text' : 'textInverse'}>
          {body}
        </AppText>
      </View>
      {hasFailed ? (
        <FailedMessageActions
          clientMessageId={clientMessageId}
          errorCode={errorCode}
        />
      ) : (
        <Caption>{`${formatTime(sentAt)} · ${t(`thread.statuses.${status}`)}`}</Caption>
      )}
    </View>
  );
};

const DaySeparator = ({ sentAt }) => {
  const { formatRelativeDay } = useFormatters();
  return (
    <View style={styles.daySeparator}>
      <AppText role="heading" variant="caption" color="textMuted">
        {formatRelativeDay(sentAt)}
      </AppText>
    </View>
  );
};

/** Takes one result of buildThreadRows as its props. */
export const MessageRow = memo(({ isDayStart, ...message }) => (
  <View style={styles.row}>
    {isDayStart && <DaySeparator sentAt={message.sentAt} />}
    {message.status === 'received' ? (
      <TeamMessage {...message} />
    ) : (
      <UserMessage {...message} />
    )}
  </View>
));

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  daySeparator: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  userMessage: { alignItems: 'flex-end', gap: spacing.xs, paddingLeft: '16%' },
  userBubble: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  failedBubble: { backgroundColor: colors.dangerTint },
  teamMessage: { gap: spacing.xs, paddingRight: '10%' },
  teamLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  teamBubble: {
    flexShrink: 1,
    gap: 2,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  imageBubble: { width: 280 },
  teamTime: { marginLeft: AVATAR_SIZE + spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
