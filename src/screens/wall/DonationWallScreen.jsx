import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOpenDonate } from '../../hooks/useOpenDonate';
import { useWall } from '../../hooks/useWall';
import { useVisibleWallEntries } from '../../hooks/useWallFlags';
import { FlagEntryButton } from './FlagEntryButton';
import { WallRow } from './WallRow';

const renderEntry = ({ item }) => (
  <WallRow entry={item} action={<FlagEntryButton entry={item} />} />
);

export const DonationWallScreen = ({ route }) => {
  const projectId = route.params?.projectId;
  const { t } = useTranslation('donations');
  const query = useWall(projectId);
  const entries = useVisibleWallEntries(query.data);
  const openDonate = useOpenDonate();

  return (
    <Screen
      scroll={false}
      header={<Header title={t('wall.title')} />}
      footer={
        <Button
          icon="heart"
          label={t('wall.add')}
          onPress={() => openDonate(projectId)}
        />
      }
    >
      <PagedList
        grouped
        query={{ ...query, data: entries }}
        renderItem={renderEntry}
        empty={{
          icon: 'heart',
          title: t('wall.emptyTitle'),
          message: t('wall.emptyMessage'),
        }}
      />
    </Screen>
  );
};
