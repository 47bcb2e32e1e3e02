import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme';

export const ProjectLocation = ({ text }) => (
  <View style={styles.row}>
    <Icon name="map-pin" size={13} color="textMuted" style={styles.icon} />
    <AppText variant="small" color="textMuted" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});
