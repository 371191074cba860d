import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from '../screens/routes';
import { radii, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

const TABS: Record<keyof TabParamList, { title: string; icon: LucideIcon }> = {
  Today: { title: 'Today', icon: Sun },
  People: { title: 'People', icon: Users },
  Locations: { title: 'Places', icon: MapPin },
  Settings: { title: 'Settings', icon: Settings },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            label={title}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text variant="caption" color={color}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.accentMuted },
}));
