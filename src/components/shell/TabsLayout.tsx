import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openQuickLog } from '@/components/shared/routes';
import {
  Icon,
  radius,
  size,
  spacing,
  TapBlocker,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { toDayKey } from '@/domain/time/days';
import { useServices } from '@/hooks/use-services';

const TABS = [
  { routeName: 'index', label: 'Dashboard', icon: 'dashboard' },
  { routeName: 'supplements', label: 'Supplements', icon: 'supplement' },
  { routeName: 'reminders', label: 'Reminders', icon: 'reminder' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'action' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isActive ? colors.actionTint : colors.card },
                ]}
              >
                <Icon name={icon} color={color} size={22} />
              </View>
              <Text variant="badge" color={color} maxFontSizeMultiplier={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <TapBlocker isTransient={false} />
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { reminders, device } = useServices();

  // Subscribed here because the tabs mount once the navigator is ready and a profile exists.
  useEffect(
    () =>
      reminders.subscribeToOpenRequests((request) => {
        if (request.type !== 'quickLog') return;
        openQuickLog({ nutrientId: request.nutrientId, dayKey: toDayKey(device.getNow()) });
      }),
    [reminders, device],
  );

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: { paddingHorizontal: 18, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
