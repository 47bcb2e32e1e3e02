import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonCards, SkeletonRows } from '../../components/Skeleton';
import { useNewsList } from '../../hooks/useNews';
import { LeadNewsCard } from './LeadNewsCard';
import { NewsRow } from './NewsRow';

const renderNewsItem = ({ item, index }) =>
  index === 0 ? (
    <LeadNewsCard newsItem={item} />
  ) : (
    <Card padded={false}>
      <NewsRow newsItem={item} />
    </Card>
  );

export const NewsListScreen = () => {
  const { t } = useTranslation('reading');
  const query = useNewsList();
  return (
    <Screen header={<Header title={t('news.title')} />} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderNewsItem}
        skeleton={
          <>
            <SkeletonCards count={1} />
            <SkeletonRows count={4} tileSize={60} />
          </>
        }
        empty={{
          icon: 'book-open',
          title: t('news.empty.title'),
          message: t('news.empty.message'),
        }}
      />
    </Screen>
  );
};
