import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useSearch } from '../../hooks/useSearch';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const hasNoResults = ({ groups }) =>
  Object.values(groups).every(results => results.length === 0);

const SearchBody = ({ query, isSearchable }) => {
  const { t } = useTranslation('reading');
  if (!isSearchable) {
    return (
      <StateView
        icon="search"
        title={t('search.prompt.title')}
        message={t('search.prompt.message')}
      />
    );
  }
  if (!query.data && query.error?.isUnreachable) {
    return (
      <StateView
        icon="wifi-off"
        title={t('search.offline.title')}
        message={t('search.offline.message')}
        action={{
          label: t('common:actions.retry'),
          icon: 'rotate-cw',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonRows count={4} tileSize={60} />}
      isEmpty={hasNoResults}
      empty={{
        icon: 'search',
        title: t('search.empty.title'),
        message: t('search.empty.message', {
          searchText: query.data?.searchText,
        }),
      }}
    >
      {({ groups }) => <SearchResults groups={groups} />}
    </QueryView>
  );
};

export const SearchScreen = () => {
  const [inputText, setInputText] = useState('');
  const { query, isSearchable } = useSearch(inputText);
  const header = (
    <Header>
      <SearchField
        value={inputText}
        onChangeText={setInputText}
        isSearching={query.isFetching}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <SearchBody query={query} isSearchable={isSearchable} />
    </Screen>
  );
};
