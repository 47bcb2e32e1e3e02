import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useCardStatus } from '../../hooks/useCardStatus';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMemberCard } from '../../hooks/useMembership';
import { useRefreshAccount } from '../../hooks/useProfile';
import { radii, spacing } from '../../theme';
import { MemberCard } from './MemberCard';

export const MemberCardScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const query = useMemberCard();
  const status = useCardStatus(query.data);
  const isOffline = useIsOffline();
  const isExpired = status === 'expired';
  const openMembership = () => navigation.navigate('Membership');

  return (
    <Screen
      header={<Header title={t('card.title')} />}
      banner={
        isExpired && (
          <Banner
            tone="danger"
            icon="alert-circle"
            label={t('common:statuses.expired')}
          />
        )
      }
      footer={
        (isExpired || status === 'expiring') && (
          <Button
            label={t('membership.renew')}
            disabled={isOffline}
            onPress={openMembership}
          />
        )
      }
      onRefresh={useRefreshAccount()}
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonBlock height={500} radius={radii.sheet} />
          </View>
        }
        isEmpty={card => card === null}
        empty={{
          icon: 'credit-card',
          title: t('card.emptyTitle'),
          message: t('card.emptyMessage'),
          action: { label: t('membership.joinTitle'), onPress: openMembership },
        }}
      >
        {card => (
          <>
            <MemberCard card={card} status={status} />
            {!isExpired && (
              <AppText variant="small" color="textMuted" align="center">
                {t('card.hint')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({ skeleton: { padding: spacing.sm } });
