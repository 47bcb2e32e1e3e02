import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, spacing } from '../../theme';

const MAX_SIZE = 248;
const MARGIN_MODULE_COUNT = 4;
// A signed payload needs at least QR version 9, which is this many modules wide.
const MIN_MODULE_COUNT = 53;

export const CardQrCode = ({ payload }) => {
  const { t } = useTranslation('accounts');
  const size = Math.min(
    MAX_SIZE,
    useWindowDimensions().width - 4 * spacing.xxl,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.qrCode')}
      style={styles.frame}
    >
      <QRCode
        value={payload}
        size={size}
        quietZone={(size / MIN_MODULE_COUNT) * MARGIN_MODULE_COUNT}
        color={colors.black}
        backgroundColor={colors.surface}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', marginVertical: spacing.md },
});
