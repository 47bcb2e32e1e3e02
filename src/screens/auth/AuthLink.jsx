import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';

/** A question followed by the link that answers it. */
export const AuthLink = ({ question, label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.link}>
    <AppText color="textMuted" align="center">
      {`${question} `}
      <AppText variant="bodyStrong" color="primary">
        {label}
      </AppText>
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
