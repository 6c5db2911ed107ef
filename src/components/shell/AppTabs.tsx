import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import type { TranslationKey } from '../../constants/translations';
import { useFormatter } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type Tab = { name: string; label: TranslationKey; icon: IconName; popToTopOnBlur?: boolean };

/** Other screens link to Calculator and Saved, so these two always reopen on their first screen. */
const TABS: Tab[] = [
  {
    name: '(calculator)',
    label: 'tab.calculator',
    icon: 'calculator-variant-outline',
    popToTopOnBlur: true,
  },
  { name: 'chart', label: 'tab.chart', icon: 'chart-bell-curve-cumulative' },
  { name: 'tools', label: 'tab.tools', icon: 'fan' },
  { name: 'saved', label: 'tab.saved', icon: 'bookmark-outline', popToTopOnBlur: true },
  { name: 'settings', label: 'tab.settings', icon: 'cog-outline' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const { translate } = useFormatter();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: Math.max(insets.bottom - SPACING.xs, SPACING.xs),
        },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        const openTab = (): void => {
          // The event returns the selected tab's stack to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: state.routes.find((route) => route.name === name)?.key,
            canPreventDefault: true,
          });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={translate(label)}
            onPress={openTab}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {translate(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function AppTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, popToTopOnBlur }) => (
        <Tabs.Screen key={name} name={name} options={{ popToTopOnBlur }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1, paddingTop: 6 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    maxWidth: 130,
    alignItems: 'center',
    minHeight: 50,
  },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
});
