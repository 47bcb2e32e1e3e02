import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientBlock } from '../../components/GradientBlock';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { StatusBadge } from '../../components/Tag';
import { useCardStatus } from '../../hooks/useCardStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMemberCard, useMembership } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { colors, sizes, spacing } from '../../theme';
import { keepOnOneLine } from '../../utils/keepOnOneLine';
import { MemberIdentity } from '../membership/MemberIdentity';

const SummaryRow = ({ caption, text, action }) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={[styles.rowText, isLargeText && styles.fullWidth]}>
        {caption ? (
          <AppText variant="small" color="textInverse">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" color="textInverse">
          {text}
        </AppText>
      </View>
      <Button variant="accent" size="small" {...action} />
    </View>
  );
};

const MembershipRow = ({ status, endDate, daysRemaining }) => {
  const { t } = useTranslation('accounts');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const action = {
    label: t(status === 'none' ? 'membership.join' : 'membership.renew'),
    onPress: () => navigation.navigate('Membership'),
  };

  if (status === 'none') {
    return <SummaryRow text={t('summary.invitation')} action={action} />;
  }
  const date = keepOnOneLine(formatDate(endDate));
  if (status === 'expired') {
    return <SummaryRow text={t('summary.endedOn', { date })} action={action} />;
  }
  return (
    <SummaryRow
      caption={
        daysRemaining !== null &&
        t('summary.daysLeft', { count: daysRemaining })
      }
      text={t('summary.until', { date })}
      action={action}
    />
  );
};

/** The dashboard's identity and membership block. */
export const MemberSummary = () => {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { data, isError, isFetching, refetch } = useMembership();
  const cardStatus = useCardStatus(useMemberCard().data);
  // A stored status and day count age while offline; the card's status follows the clock.
  const membership =
    useIsOffline() && data
      ? { ...data, status: cardStatus ?? data.status, daysRemaining: null }
      : data;

  return (
    <GradientBlock style={styles.block}>
      <MemberIdentity
        fullName={user.fullName}
        memberNumber={membership?.memberNumber ?? user.memberNumber}
      >
        {membership && (
          <StatusBadge status={membership.status} style={styles.badge} />
        )}
      </MemberIdentity>
      {membership && <MembershipRow {...membership} />}
      {!membership && isError && (
        <SummaryRow
          text={t('summary.loadFailed')}
          action={{
            label: t('common:actions.retry'),
            busy: isFetching,
            onPress: () => refetch(),
          }}
        />
      )}
      {!membership && !isError && (
        <Skeleton>
          <SkeletonBlock
            height={sizes.touchTarget}
            style={styles.placeholder}
          />
        </Skeleton>
      )}
    </GradientBlock>
  );
};

const styles = StyleSheet.create({
  block: { gap: spacing.lg, padding: spacing.lg },
  badge: { alignSelf: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  rowText: { flexGrow: 1, flexBasis: 120 },
  fullWidth: { flexBasis: '100%' },
  placeholder: { backgroundColor: colors.ringOnGradient },
});
