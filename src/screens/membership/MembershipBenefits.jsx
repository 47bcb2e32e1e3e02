import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { Icon } from '../../components/Icon';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../theme';

const BENEFITS = ['support', 'card', 'reminder'];

export const MembershipBenefits = ({ isRenewal }) => {
  const { t } = useTranslation('accounts');
  const isShortScreen = useIsShortScreen();

  return (
    <Card padded={false}>
      {!isShortScreen && <CoverImage domain="culture" style={styles.cover} />}
      <View style={styles.body}>
        <AppText role="heading" variant="title">
          {t(isRenewal ? 'membership.renewTitle' : 'membership.joinTitle')}
        </AppText>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={18} color="success" />
            <AppText style={styles.text}>
              {t(`membership.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  cover: { height: 150 },
  body: { gap: spacing.sm, padding: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
