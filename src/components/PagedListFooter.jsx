import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** For onEndReached. After a failure only the retry button fetches, or scrolling would loop on the error. */
export const loadNextPage = query => {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage();
  }
};

/** The next page's spinner, or its failure with a retry. */
export const PagedListFooter = ({ query }) => {
  const { t } = useTranslation('common');

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View style={styles.footer}>
        <AppText variant="small" color="textMuted" align="center">
          {t('states.nextPageFailed')}
        </AppText>
        <Button
          variant="link"
          icon="rotate-cw"
          label={t('actions.retry')}
          onPress={() => query.fetchNextPage()}
        />
      </View>
    );
  }
  return null;
};

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: spacing.lg },
});
