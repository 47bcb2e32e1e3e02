import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

export const QuestionCard = ({ question, answerHtml }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card padded={false}>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText
          variant="bodyStrong"
          color={isExpanded ? 'primary' : 'text'}
          style={styles.question}
        >
          {question}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="primary"
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          <RichText html={answerHtml} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
