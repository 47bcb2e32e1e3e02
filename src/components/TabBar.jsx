import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  colors,
  fonts,
  maxFontScales,
  shadows,
  sizes,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  Projects: { icon: 'compass', labelKey: 'tabs.projects' },
  Donate: { icon: 'heart', labelKey: 'tabs.donate', isRaised: true },
  Messages: { icon: 'message-circle', labelKey: 'tabs.messages' },
  Account: { icon: 'user', labelKey: 'tabs.account' },
};
const RAISED_SIZE = 64;
const RING_WIDTH = 4;
// The narrowest window in which the longest label fits its tab at normal text size.
const MIN_WINDOW_WIDTH = 300;

const Tab = ({ routeName, isSelected, badgeCount, onPress }) => {
  const { t } = useTranslation('common');
  const { icon, labelKey, isRaised } = TABS[routeName];
  const { width } = useWindowDimensions();
  const label = t(labelKey);
  const color = isSelected ? 'navy' : 'textMuted';

  return (
    <Touchable
      role="tab"
      label={
        badgeCount ? t('unreadLabel', { label, count: badgeCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      pressedStyle={isRaised ? styles.raisedPressed : undefined}
      style={[styles.tab, isRaised && styles.raisedTab]}
    >
      {isRaised ? (
        <View style={styles.ring}>
          <Gradient name="raisedTab" direction="diagonal" style={styles.disc} />
          <Icon name={icon} size={24} color="textInverse" />
        </View>
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
      )}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.max(
          1,
          Math.min(maxFontScales.bar, width / MIN_WINDOW_WIDTH),
        )}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

/** The tabBar of the bottom-tabs navigator. A tab's tabBarBadge option is its unread count. */
export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const selectRoute = (route, isSelected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectRoute(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center' },
  raisedTab: { marginTop: -sizes.raisedTabOverhang - 1 },
  raisedPressed: { transform: [{ scale: 0.95 }] },
  ring: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RAISED_SIZE / 2,
    backgroundColor: colors.surface,
    ...shadows.button,
  },
  disc: { margin: RING_WIDTH, borderRadius: RAISED_SIZE / 2 - RING_WIDTH },
  icon: { height: RAISED_SIZE - sizes.raisedTabOverhang - 1, paddingTop: 9 },
  badge: { top: 2, left: 12 },
  label: { fontSize: 11.5 },
  selectedLabel: { fontFamily: fonts.bold },
});
