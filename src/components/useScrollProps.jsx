import { createContext, useContext, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useIsOffline } from '../hooks/useConnectivity';
import { colors, spacing } from '../theme';

/** Height at the bottom of the Screen's body that scrolled content must clear. */
export const ContentClearanceContext = createContext(0);

/** Props shared by every vertical scroll view: gutters, keyboard and pull to refresh. */
export const useScrollProps = ({ onRefresh, padded = true, contentStyle }) => {
  const clearance = useContext(ContentClearanceContext);
  const isOffline = useIsOffline();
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
        // A refetch that is paused offline does not settle until the server is back.
        refreshing={isRefreshing && !isOffline}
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
