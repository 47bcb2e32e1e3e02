import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useVisibleWallEntries } from '../../hooks/useWallFlags';
import { spacing } from '../../theme';
import { WallRow } from './WallRow';

/** The newest wall entries, of one project when `projectId` is given. */
export const RecentDonationsSection = ({
  title,
  entries,
  projectId,
  cardStyle,
}) => {
  const navigation = useNavigation();
  const visibleEntries = useVisibleWallEntries(entries);
  if (visibleEntries.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={title}
        onSeeAll={() => navigation.navigate('DonationWall', { projectId })}
        style={styles.header}
      />
      <RowGroup style={cardStyle}>
        {visibleEntries.map(entry => (
          <WallRow key={entry.id} entry={entry} showTarget={!projectId} />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
});
