import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../theme';

/** Home's rows to the activity reports and the information pages. */
export const FoundationLinks = () => {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  return (
    <RowGroup style={styles.group}>
      <ListRow
        icon="file-text"
        title={t('reports.title')}
        subtitle={t('reports.subtitle')}
        onPress={() => navigation.navigate('Reports')}
      />
      <ListRow
        icon="info"
        title={t('pages.title')}
        subtitle={t('pages.subtitle')}
        onPress={() => navigation.navigate('Pages')}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  group: { marginTop: spacing.sm },
});
