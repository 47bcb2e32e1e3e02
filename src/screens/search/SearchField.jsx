import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { MAX_SEARCH_LENGTH } from '../../hooks/useSearch';
import { colors, sizes, spacing } from '../../theme';

export const SearchField = ({ value, onChangeText, isSearching }) => {
  const { t } = useTranslation('reading');
  const inputRef = useRef(null);

  const clearText = () => {
    onChangeText('');
    inputRef.current.focus();
  };

  return (
    <TextField
      ref={inputRef}
      hideLabel
      autoFocus
      label={t('common:actions.search')}
      placeholder={t('search.placeholder')}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      icon={isSearching ? undefined : 'search'}
      leading={
        <ActivityIndicator
          aria-label={t('search.searching')}
          color={colors.primary}
          style={styles.spinner}
        />
      }
      trailing={
        value ? (
          <IconButton
            variant="plain"
            icon="x"
            label={t('search.clear')}
            onPress={clearText}
            style={styles.clearButton}
          />
        ) : null
      }
      frameStyle={styles.frame}
      inputStyle={styles.input}
    />
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touchTarget },
  input: { paddingVertical: spacing.sm },
  spinner: { width: 18 },
  clearButton: { marginRight: -spacing.md, marginVertical: -1 },
});
