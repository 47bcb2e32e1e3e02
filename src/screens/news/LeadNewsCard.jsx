import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export const LeadNewsCard = ({ newsItem }) => {
  const navigation = useNavigation();
  const date = useFormatters().formatDate(newsItem.publishedAt);
  return (
    <Card
      padded={false}
      label={`${newsItem.title}, ${date}`}
      onPress={() => navigation.navigate('NewsDetail', { newsId: newsItem.id })}
    >
      <CoverImage url={newsItem.imageUrl} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="heading">{newsItem.title}</AppText>
        <AppText variant="small" color="textMuted">
          {date}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.9 },
  text: { gap: spacing.xs, padding: spacing.lg },
});
