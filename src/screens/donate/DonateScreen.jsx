import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useConfig } from '../../hooks/useConfig';
import { radii } from '../../theme';
import { DonationForm } from './DonationForm';

const DonateSkeleton = () => (
  <>
    <SkeletonBlock height={72} radius={radii.card} />
    <SkeletonBlock height={230} radius={radii.card} />
    <SkeletonBlock height={160} radius={radii.card} />
  </>
);

export const DonateScreen = () => {
  const { t } = useTranslation('donations');
  const configQuery = useConfig();
  const header = <Header variant="tab" title={t('donate.title')} />;

  return configQuery.data ? (
    <DonationForm header={header} config={configQuery.data} />
  ) : (
    <Screen header={header}>
      <QueryFallback query={configQuery} skeleton={<DonateSkeleton />} />
    </Screen>
  );
};
