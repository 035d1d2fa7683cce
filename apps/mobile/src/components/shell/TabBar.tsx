// The bar of five tabs, for the `tabBar` of the tabs' layout.
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreloadedTabs } from '@/hooks/usePreloadedTabs';
import { roomForText } from '@/theme/large-text';
import { surfaces } from '@/theme/surfaces';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const TABS: { route: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { route: 'schedule', label: 'Schedule', icon: 'calendar-outline', activeIcon: 'calendar' },
  { route: 'inventory', label: 'Inventory', icon: 'flask-outline', activeIcon: 'flask' },
  { route: 'safety-assets', label: 'Assets', icon: 'medkit-outline', activeIcon: 'medkit' },
  { route: 'more', label: 'More', icon: 'grid-outline', activeIcon: 'grid' },
];

const EQUAL_TABS_WIDTH = 360;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const hasRoom = useWindowDimensions().width >= roomForText(EQUAL_TABS_WIDTH);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[surfaces.column, styles.tabs]}>
        {TABS.map(({ route: name, label, icon, activeIcon }) => {
          const route = state.routes.find(each => each.name === name);
          if (!route) return null;
          const isActive = route === state.routes[state.index];
          const ink = isActive ? 'primary' : 'textMuted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isActive) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={open}
              style={[styles.tab, hasRoom && styles.equal]}
            >
              <Icon name={isActive ? activeIcon : icon} size={22} color={colors[ink]} />
              <Text variant="badge" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Preloader navigation={navigation} />
    </View>
  );
}

/** Apart from the bar, which would be drawn again whenever a screen covers or uncovers it. */
function Preloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  usePreloadedTabs(navigation, TABS);
  return null;
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', paddingVertical: spacing.xs },
  tab: {
    // On a narrow screen a long label takes room from the short ones, rather than being cut off.
    flexGrow: 1,
    minWidth: 52,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
  equal: { flexBasis: 0 },
});
