import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useCachedPhoto } from '../../hooks/useCachedPhoto';
import { spacing } from '../../theme';

/** The user's photo, name and member number on a gradient. `children` wrap below them when space is short. */
export const MemberIdentity = ({
  fullName,
  memberNumber,
  large = false,
  children,
}) => (
  <View style={styles.identity}>
    <Avatar
      ringed
      name={fullName}
      photoUrl={useCachedPhoto()}
      size={large ? 72 : 56}
      tone="accent"
    />
    <View style={styles.details}>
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

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  number: { letterSpacing: 1 },
});
