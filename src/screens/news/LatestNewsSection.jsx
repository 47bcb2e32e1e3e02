import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useLatestNewsPrefetch } from '../../hooks/useLatestNewsPrefetch';
import { spacing } from '../../theme';
import { NewsRow } from './NewsRow';

export const LatestNewsSection = ({ newsItems }) => {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  useLatestNewsPrefetch(newsItems);

  if (newsItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('news.latest')}
        onSeeAll={() => navigation.navigate('NewsList')}
        style={styles.header}
      />
      <RowGroup>
        {newsItems.map(newsItem => (
          <NewsRow key={newsItem.id} newsItem={newsItem} />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
});
