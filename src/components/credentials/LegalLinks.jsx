import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePage } from '../../hooks/usePages';
import { spacing } from '../../theme';
import { Button } from '../Button';

const PAGE_SLUGS = ['privacy', 'terms'];

/** Renders nothing when the server reports that staff have not published the page. */
const LegalLink = ({ slug }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const isUnpublished = usePage(slug).error?.code === 'not_found';

  return isUnpublished ? null : (
    <Button
      variant="link"
      size="small"
      label={t(`legal.${slug}`)}
      onPress={() => navigation.navigate('PageDetail', { slug })}
    />
  );
};

export const LegalLinks = () => (
  <View style={styles.links}>
    {PAGE_SLUGS.map(slug => (
      <LegalLink key={slug} slug={slug} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
});
