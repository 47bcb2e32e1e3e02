import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../theme';

export const ThreadSkeleton = () => (
  <>
    <SkeletonBlock
      width="68%"
      height={64}
      radius={radii.card}
      style={styles.user}
    />
    <SkeletonBlock width="78%" height={88} radius={radii.card} />
    <SkeletonBlock
      width="48%"
      height={42}
      radius={radii.card}
      style={styles.user}
    />
    <SkeletonBlock width="60%" height={64} radius={radii.card} />
  </>
);

const styles = StyleSheet.create({ user: { alignSelf: 'flex-end' } });
