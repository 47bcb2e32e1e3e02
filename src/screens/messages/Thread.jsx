import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import {
  loadNextPage,
  PagedListFooter,
} from '../../components/PagedListFooter';
import {
  QueryFallback,
  RefreshFailureNotice,
} from '../../components/QueryStates';
import { StateView } from '../../components/StateView';
import { useScrollProps } from '../../components/useScrollProps';
import { useMessages } from '../../hooks/useMessages';
import { usePersistedStore } from '../../hooks/usePersistedStore';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { outboxStore } from '../../stores/outboxStore';
import { spacing } from '../../theme';
import { buildThreadRows } from './buildThreadRows';
import { MessageRow } from './MessageRow';
import { ThreadSkeleton } from './ThreadSkeleton';

const NO_MESSAGES = [];
// A new message scrolls into view only when the reader is already near the end.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const getRowKey = row => row.rowKey;
const renderRow = ({ item }) => <MessageRow {...item} />;

export const Thread = ({ listRef }) => {
  const { t } = useTranslation('messaging');
  const query = useMessages();
  const messages = query.data ?? NO_MESSAGES;
  const outboxEntries = usePersistedStore(outboxStore, state => state.entries);
  const rows = useMemo(
    () => buildThreadRows(messages, outboxEntries),
    [messages, outboxEntries],
  );
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  useReadReceipts(messages);

  if (rows.length === 0) {
    return (
      <ScrollView {...scrollProps}>
        {query.data ? (
          <StateView
            icon="message-circle"
            title={t('thread.empty.title')}
            message={t('thread.empty.message')}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <RefreshFailureNotice query={query} style={styles.notice} />
      <FlatList
        ref={listRef}
        testID="thread"
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListFooterComponent={<PagedListFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        windowSize={9}
        // Android cannot select the text of a list that clips its rows.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  notice: { margin: spacing.gutter, marginBottom: 0 },
});
