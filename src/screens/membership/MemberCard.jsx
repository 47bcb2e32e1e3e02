import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { GradientBlock } from '../../components/GradientBlock';
import { Logo } from '../../components/Logo';
import { StatusBadge } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors, radii, shadows, spacing } from '../../theme';
import { CardQrCode } from './CardQrCode';
import { MemberIdentity } from './MemberIdentity';
import { useBrightScreen } from './useBrightScreen';

const CardDate = ({ label, date, align }) => (
  <View accessible>
    <AppText variant="small" color="textMuted" align={align}>
      {label}
    </AppText>
    <AppText variant="bodyStrong" align={align}>
      {useFormatters().formatDate(date)}
    </AppText>
  </View>
);

export const MemberCard = ({ card, status }) => {
  const { t } = useTranslation('accounts');
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  useBrightScreen();

  return (
    <Card padded={false} style={styles.card}>
      <GradientBlock style={[styles.top, isShortScreen && styles.compactTop]}>
        <View style={styles.brandRow}>
          <View style={styles.logoTile}>
            <Logo size={26} />
          </View>
          <AppText variant="heading" color="textInverse" style={styles.brand}>
            {t('common:appName')}
          </AppText>
          <StatusBadge status={status} style={styles.badge} />
        </View>
        <MemberIdentity
          large={!isShortScreen}
          fullName={card.fullName}
          memberNumber={card.memberNumber}
        />
      </GradientBlock>
      <View style={styles.stripe} />
      <CardQrCode payload={card.qrPayload} />
      <Divider />
      <View style={styles.dates}>
        <CardDate label={t('card.validFrom')} date={card.validFrom} />
        <CardDate
          label={t('card.validUntil')}
          date={card.validUntil}
          align={isLargeText ? 'left' : 'right'}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  brand: { flexGrow: 1 },
  card: { margin: spacing.sm, borderRadius: radii.sheet, ...shadows.floating },
  top: { gap: spacing.xl, borderRadius: 0 },
  compactTop: { gap: spacing.md, padding: spacing.lg },
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  logoTile: {
    padding: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  badge: { alignSelf: 'center', flexShrink: 1 },
  stripe: { height: 5, backgroundColor: colors.accent },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
});
