import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Icon } from '@/src/components/common/Icon';
import type { Vehicle } from '@/src/domain/entities';
import { compareReminderStates, type ReminderState } from '@/src/domain/reminderStatus';
import { describeRemaining, STATUS_STYLES } from '@/src/features/reminders/reminderText';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useRootNavigation } from '@/src/navigation/routes';
import { selectVehicle } from '@/src/stores/selectedVehicleStore';

import type { GarageVehicle } from '../useGarage';

type Props = { vehicles: readonly GarageVehicle[] };
type DueReminder = { vehicle: Vehicle; state: ReminderState };

/** More rows would push the first Fill-up button off a small screen. */
const COLLAPSED_ROW_COUNT = 3;

function DueReminderRow({ vehicle, state }: DueReminder): ReactElement {
  const navigation = useRootNavigation();
  const remainingText = describeRemaining(state.nextDeadline, vehicle, useFormatter());
  const isLargeText = useIsLargeText();

  function openReminders(): void {
    selectVehicle(vehicle.id);
    navigation.navigate('VehicleHome', { screen: 'Reminders' });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${state.reminder.title}, ${vehicle.name}, ${remainingText}`}
      onPress={openReminders}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className={`flex-1 py-1.5 ${isLargeText ? '' : 'flex-row items-center gap-2'}`}>
        <View className={`flex-row flex-wrap gap-x-2 ${isLargeText ? '' : 'flex-1'}`}>
          <AppText variant="label" weight="semibold" numberOfLines={1} className="max-w-full">
            {state.reminder.title}
          </AppText>
          <AppText variant="label" color="text-secondary" numberOfLines={1} className="max-w-full">
            {vehicle.name}
          </AppText>
        </View>
        <AppText
          variant="label"
          weight="semibold"
          color={STATUS_STYLES[state.status].tone}
          className={isLargeText ? '' : 'max-w-[45%] text-right'}
        >
          {remainingText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Pressable>
  );
}

export function DueRemindersBanner({ vehicles }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const dueReminders = vehicles
    .flatMap(({ vehicle, dueReminders: states }) => states.map((state) => ({ vehicle, state })))
    .sort((left, right) => compareReminderStates(left.state, right.state));
  if (dueReminders.length === 0) return null;

  const visibleReminders = isExpanded ? dueReminders : dueReminders.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = dueReminders.length - visibleReminders.length;
  return (
    <View className="rounded-xl bg-warning-subtle px-3.5 pb-0.5 pt-3">
      <View className="flex-row items-center gap-2">
        <Icon name="notifications-outline" color="warning" />
        <AppText role="heading" weight="semibold" color="warning" className="flex-1">
          {dueReminders.length === 1
            ? '1 reminder is due'
            : `${dueReminders.length} reminders are due`}
        </AppText>
      </View>
      {visibleReminders.map((dueReminder) => (
        <DueReminderRow key={dueReminder.state.reminder.id} {...dueReminder} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
