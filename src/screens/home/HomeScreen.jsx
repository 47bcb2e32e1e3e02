import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonCards } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useHome } from '../../hooks/useHome';
import { radii } from '../../theme';
import { LatestNewsSection } from '../news/LatestNewsSection';
import { NotificationBell } from '../notifications/NotificationBell';
import { WaitingTransfers } from '../transfers/WaitingTransfers';
import { RecentDonationsSection } from '../wall/RecentDonationsSection';
import { DonationTotalsCard } from './DonationTotalsCard';
import { FeaturedProjectsSection } from './FeaturedProjectsSection';
import { FoundationLinks } from './FoundationLinks';
import { HomeBanner } from './HomeBanner';

const HomeSkeleton = () => (
  <>
    <SkeletonBlock height={180} radius={radii.block} />
    <SkeletonBlock height={66} radius={radii.card} />
    <SkeletonBlock width="45%" height={18} />
    <SkeletonCards count={1} />
  </>
);

const HomeContent = ({ home }) => {
  const { t } = useTranslation('donations');
  const { featuredProjects, latestNews, donationTotals } = home;
  const isEmpty = featuredProjects.length === 0 && latestNews.length === 0;

  return (
    <>
      <HomeBanner />
      {donationTotals.donationCount > 0 && (
        <DonationTotalsCard totals={donationTotals} />
      )}
      {isEmpty && (
        <StateView
          icon="inbox"
          title={t('common:states.nothingPublished')}
          message={t('home.emptyMessage')}
        />
      )}
      <FeaturedProjectsSection projects={featuredProjects} />
      <LatestNewsSection newsItems={latestNews} />
      <RecentDonationsSection
        title={t('wall.title')}
        entries={home.recentDonations}
      />
      <FoundationLinks />
    </>
  );
};

export const HomeScreen = () => {
  const { t } = useTranslation('common');
  const query = useHome();

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header
          variant="tab"
          showLogo
          title={t('appName')}
          actions={<NotificationBell />}
        />
      }
    >
      <WaitingTransfers />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {home => <HomeContent home={home} />}
      </QueryView>
    </Screen>
  );
};
