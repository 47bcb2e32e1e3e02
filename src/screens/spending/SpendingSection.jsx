import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock } from '../../components/Skeleton';
import { useSpending } from '../../hooks/useSpending';
import { radii } from '../../theme';
import { SpendingCard } from './SpendingCard';

/** A project's spending in brief. When it cannot load, the link leads to the error and its retry. */
export const SpendingSection = ({ projectId, cardStyle }) => {
  const { t } = useTranslation('treasury');
  const navigation = useNavigation();
  const { data: spending, isLoading } = useSpending(projectId);
  const isEmpty = spending?.categories.length === 0;
  const openExpenses = () =>
    navigation.navigate('ProjectSpending', { projectId });

  return (
    <>
      <SectionHeader
        title={t('spending.title')}
        onSeeAll={isEmpty ? undefined : openExpenses}
      />
      {isLoading && <SkeletonBlock height={180} radius={radii.card} />}
      {isEmpty && (
        <AppText color="textMuted">{t('spending.emptyMessage')}</AppText>
      )}
      {spending && !isEmpty && (
        <SpendingCard spending={spending} style={cardStyle} />
      )}
    </>
  );
};
