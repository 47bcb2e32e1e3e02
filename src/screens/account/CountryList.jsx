import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../hooks/useAdapters';
import { spacing } from '../../theme';
import { listCountries, searchCountries } from '../../utils/countries';

/** The searchable countries, led by the selected one or else the phone's region. `onSelect('')` clears. */
export const CountryList = ({ selectedCode, onSelect }) => {
  const { t, i18n } = useTranslation('accounts');
  const { deviceLocale } = useAdapters();
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => listCountries(i18n.language),
    [i18n.language],
  );

  const firstCode = selectedCode || deviceLocale.getRegion();
  const rows = query.trim()
    ? searchCountries(countries, query)
    : [
        ...(selectedCode ? [{ code: '', name: t('country.none') }] : []),
        ...countries.filter(({ code }) => code === firstCode),
        ...countries.filter(({ code }) => code !== firstCode),
      ];

  return (
    <>
      <TextField
        hideLabel
        icon="search"
        label={t('country.search')}
        placeholder={t('country.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      <FlatList
        data={rows}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateView
            icon="search"
            title={t('country.noMatch')}
            message={t('country.noMatchHint')}
          />
        }
        renderItem={({ item: { code, name } }) => (
          <ListRow
            title={name}
            trailing={
              code === selectedCode ? (
                <Icon name="check" color="primary" />
              ) : null
            }
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
