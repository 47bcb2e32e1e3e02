import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';

const PAGE_SLUGS = ['privacy', 'terms'];

export const LegalLinks = () => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {PAGE_SLUGS.map(slug => (
        <Button
          key={slug}
          variant="link"
          size="small"
          label={t(`legal.${slug}`)}
          onPress={() => navigation.navigate('PageDetail', { slug })}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
});
