import { StyleSheet, Text } from 'react-native';

import { colors } from '../../theme';

/** The runs of a search result, for use inside an AppText. */
export const HighlightedText = ({ segments }) =>
  segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

const styles = StyleSheet.create({
  match: {
    borderRadius: 4,
    backgroundColor: colors.warningTint,
    color: colors.text,
  },
});
