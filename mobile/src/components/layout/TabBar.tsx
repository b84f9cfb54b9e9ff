import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  gradients,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

export interface TabBarItem {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps {
  items: readonly TabBarItem[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ items, selectedName, onSelect }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={gradients.tabBar}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {items.map(({ name, label, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? selectedIcon : icon} size={22} color="textInverse" />
              </View>
              <Text
                variant="micro"
                weight={isSelected ? 'bold' : 'medium'}
                color="textInverse"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primaryDark },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: 'rgba(255, 255, 255, 0.18)' },
  label: { letterSpacing: -0.1 },
});
