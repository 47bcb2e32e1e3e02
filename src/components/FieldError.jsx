import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export const FieldError = ({ message }) => {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={15} color="danger" style={styles.icon} />
      <AppText
        role="alert"
        variant="label"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 2 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
