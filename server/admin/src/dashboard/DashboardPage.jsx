import { useGetIdentity, useTranslate } from 'react-admin';
import { Flag, MessageCircle } from 'react-feather';
import { listAreaEntries } from '../areas.js';
import { AttentionCard } from '../components/AttentionCard.jsx';
import { AddButton } from '../components/ListPage.jsx';
import { AutoGrid, Columns, Page } from '../components/Page.jsx';
import { QueryView } from '../components/StateView.jsx';
import { useDashboard } from '../hooks/useDashboard.js';
import { useRoleFilter } from '../hooks/useRoleFilter.js';
import { DonationsCard } from './DonationsCard.jsx';
import { MembersCard } from './MembersCard.jsx';
import { SetupCard } from './SetupCard.jsx';

export const DashboardPage = () => {
  const translate = useTranslate();
  const { identity } = useGetIdentity();
  const query = useDashboard();
  const areaCards = listAreaEntries('dashboardCards').filter(useRoleFilter());
  const firstName = identity?.fullName?.split(' ')[0];
  return (
    <Page
      title="dashboard.title"
      titleText={
        firstName && translate('dashboard.greeting', { name: firstName })
      }
      subtitle="dashboard.subtitle"
      actions={<AddButton label="content.news.create" to="/news/create" />}
    >
      <QueryView query={query}>
        {({
          missingSetupSteps,
          unansweredCount,
          flaggedCount,
          donationsByMonth,
          memberCounts,
        }) => (
          <>
            {missingSetupSteps.length > 0 && (
              <SetupCard missingSteps={missingSetupSteps} />
            )}
            <AutoGrid rowGap={2}>
              <AttentionCard
                icon={MessageCircle}
                count={unansweredCount}
                label="dashboard.unanswered"
                to="/conversations"
              />
              <AttentionCard
                icon={Flag}
                count={flaggedCount}
                label="dashboard.flagged"
                to="/donations"
              />
              {areaCards.map(({ Component }, index) => (
                <Component key={index} />
              ))}
            </AutoGrid>
            {donationsByMonth ? (
              <Columns
                align="stretch"
                aside={<MembersCard counts={memberCounts} canOpenMembers />}
              >
                <DonationsCard months={donationsByMonth} />
              </Columns>
            ) : (
              <MembersCard counts={memberCounts} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
};
