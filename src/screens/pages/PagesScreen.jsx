import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePageList } from '../../hooks/usePages';
import { getPageIcon } from './getPageIcon';

export const PagesScreen = ({ navigation }) => {
  const { t } = useTranslation('reading');
  const query = usePageList();
  return (
    <Screen header={<Header title={t('pages.title')} />} scroll={false}>
      <PagedList
        grouped
        query={query}
        renderItem={({ item: { slug, title } }) => (
          <ListRow
            icon={getPageIcon(slug)}
            title={title}
            onPress={() => navigation.navigate('PageDetail', { slug })}
          />
        )}
        empty={{
          icon: 'info',
          title: t('pages.empty.title'),
          message: t('pages.empty.message'),
        }}
      />
    </Screen>
  );
};
