import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useCachedPhoto } from '../../hooks/useCachedPhoto';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';

/** The user's photo, name and member number on a gradient. `children` wrap below them when space is short. */
export const MemberIdentity = ({
  fullName,
  memberNumber,
  large = false,
  children,
}) => {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.identity, !isLargeText && styles.row]}>
      <Avatar
        ringed
        name={fullName}
        photoUrl={useCachedPhoto()}
        size={large ? 72 : 56}
        tone="accent"
      />
      <View style={[styles.details, !isLargeText && styles.fill]}>
        <View style={styles.text}>
          <AppText variant={large ? 'title' : 'heading'} color="textInverse">
            {fullName}
          </AppText>
          {memberNumber ? (
            <AppText
              variant={large ? 'bodyStrong' : 'label'}
              color="textInverse"
              style={styles.number}
            >
              {memberNumber}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  identity: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  number: { letterSpacing: 1 },
});
