import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { ContentClearanceContext } from './screenContexts';

/** Props shared by every vertical scroll view: gutters, keyboard and pull to refresh. */
export const useScrollProps = ({ onRefresh, padded = true, contentStyle }) => {
  const clearance = useContext(ContentClearanceContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      padded && styles.padded,
      { paddingBottom: clearance + spacing.gutter },
      contentStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  };
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
