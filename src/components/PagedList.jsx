import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { loadNextPage, PagedListFooter } from './PagedListFooter';
import { PagedListRow } from './PagedListRow';
import {
  hasUsableData,
  QueryFallback,
  RefreshFailureNotice,
} from './QueryStates';
import { StateView } from './StateView';
import { useScrollProps } from './useScrollProps';

const buildRows = (items, getSectionTitle) => {
  const titles = items.map(item => getSectionTitle?.(item) ?? '');
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isSectionStart: titles[index] !== titles[index - 1],
    isSectionEnd: titles[index] !== titles[index + 1],
  }));
};

/**
 * A virtualised list over a useCursorQuery result, with every loading state.
 * Use it inside <Screen scroll={false}>.
 *
 * Items are keyed by id. renderItem receives { item, index }. empty is StateView
 * props. header stays above every state. grouped joins the rows into a card, and
 * getSectionTitle(item) starts a titled section wherever its result changes.
 */
export const PagedList = ({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  grouped = false,
  getSectionTitle,
  contentStyle,
  ...listProps
}) => {
  const scrollProps = useScrollProps({
    onRefresh: query.refetch,
    contentStyle,
  });
  const items = hasUsableData(query) ? query.data : null;
  const rows = useMemo(
    () => (items ? buildRows(items, getSectionTitle) : []),
    [items, getSectionTitle],
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.item.id}
      renderItem={({ item: row, index }) => (
        <PagedListRow row={row} index={index} grouped={grouped}>
          {renderItem({ item: row.item, index })}
        </PagedListRow>
      )}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          <RefreshFailureNotice query={query} style={styles.header} />
        </>
      }
      ListEmptyComponent={
        items ? (
          <StateView {...empty} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<PagedListFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      windowSize={9}
      {...scrollProps}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, marginBottom: spacing.cardGap },
});
