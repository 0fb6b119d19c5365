import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/src/components/common/Icon';
import { TAB_BAR_HEIGHT } from '@/src/constants/layout';
import { FONT_FAMILIES, TEXT_SIZES, THEME_COLORS } from '@/src/constants/theme';
import { getReminderStates, isReminderDue } from '@/src/domain/reminderStatus';
import { LogScreen } from '@/src/features/log/screens/LogScreen';
import { RemindersScreen } from '@/src/features/reminders/screens/RemindersScreen';
import { useReminderContext } from '@/src/features/reminders/useReminderContext';
import { StatsScreen } from '@/src/features/stats/screens/StatsScreen';
import { VehicleHomeLayout } from '@/src/features/vehicles/components/VehicleHomeLayout';
import { useThemeColors } from '@/src/hooks/useThemeColors';
import { useVehicleLog, VehicleLogBoundary } from '@/src/providers/VehicleLogProvider';

import type { VehicleTabParams } from './routes';

const Tabs = createBottomTabNavigator<VehicleTabParams>();

function createIconRenderer(name: IconName): (state: { focused: boolean }) => ReactElement {
  return function renderIcon({ focused }) {
    return <Icon name={name} size={24} color={focused ? 'primary' : 'text-secondary'} />;
  };
}

export function VehicleTabs(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const states = getReminderStates(useVehicleLog().reminders, useReminderContext());
  const dueCount = states.filter(isReminderDue).length;

  return (
    <VehicleHomeLayout>
      <Tabs.Navigator
        // Back leaves the vehicle from any tab, as the header's button does.
        backBehavior="none"
        screenLayout={({ children }) => <VehicleLogBoundary>{children}</VehicleLogBoundary>}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors['text-secondary'],
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3, elevation: 0 },
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: TEXT_SIZES.caption,
          tabBarBadgeStyle: {
            backgroundColor: THEME_COLORS.light.danger,
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: 11,
          },
        }}
      >
        <Tabs.Screen
          name="Log"
          component={LogScreen}
          options={{ tabBarIcon: createIconRenderer('list-outline') }}
        />
        <Tabs.Screen
          name="Stats"
          component={StatsScreen}
          options={{ tabBarIcon: createIconRenderer('stats-chart-outline') }}
        />
        <Tabs.Screen
          name="Reminders"
          component={RemindersScreen}
          options={{
            tabBarIcon: createIconRenderer('notifications-outline'),
            tabBarBadge: dueCount > 0 ? dueCount : undefined,
            tabBarAccessibilityLabel: dueCount > 0 ? `Due: ${dueCount}, Reminders` : undefined,
          }}
        />
      </Tabs.Navigator>
    </VehicleHomeLayout>
  );
}
