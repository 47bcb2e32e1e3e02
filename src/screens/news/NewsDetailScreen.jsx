import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CoverImage } from '../../components/CoverImage';
import { ExpandableImage } from '../../components/ExpandableImage';
import { Header } from '../../components/Header';
import { hasUsableData } from '../../components/QueryStates';
import { QueryView } from '../../components/QueryView';
import { RichText } from '../../components/RichText';
import { Screen } from '../../components/Screen';
import { ShareButton } from '../../components/ShareButton';
import { SkeletonBlock, SkeletonText } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useNewsItem } from '../../hooks/useNews';
import { radii, spacing } from '../../theme';

const ArticleSkeleton = () => (
  <>
    <SkeletonBlock width="35%" style={styles.date} />
    <SkeletonBlock height={24} />
    <SkeletonBlock height={24} width="55%" />
    <SkeletonBlock height={210} radius={radii.card} />
    <SkeletonText lineCount={7} />
  </>
);

const Article = ({ newsItem }) => {
  const { formatLongDate } = useFormatters();
  const Cover = newsItem.imageUrl ? ExpandableImage : CoverImage;
  return (
    <View>
      <AppText variant="label" color="primary" style={styles.date}>
        {formatLongDate(newsItem.publishedAt)}
      </AppText>
      <AppText role="heading" variant="title" color="navy" style={styles.title}>
        {newsItem.title}
      </AppText>
      <Cover
        url={newsItem.imageUrl}
        description={newsItem.title}
        style={styles.cover}
      />
      <RichText html={newsItem.body} />
    </View>
  );
};

export const NewsDetailScreen = ({ route }) => {
  const { t } = useTranslation('reading');
  const query = useNewsItem(route.params.newsId);
  const shareButton = hasUsableData(query) && (
    <ShareButton title={query.data.title} url={query.data.shareUrl} />
  );

  return (
    <Screen
      background="surface"
      header={<Header title={t('news.title')} actions={shareButton} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {newsItem => <Article newsItem={newsItem} />}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  date: { marginTop: spacing.xs },
  title: { marginTop: spacing.xs },
  cover: {
    width: '100%',
    aspectRatio: 1.6,
    marginVertical: spacing.lg,
    borderRadius: radii.card,
  },
});
