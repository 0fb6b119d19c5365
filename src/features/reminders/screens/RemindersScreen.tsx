import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FloatingPill } from '@/src/components/common/FloatingPill';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { FLOATING_PILL_CLEARANCE } from '@/src/constants/layout';
import { getReminderStates } from '@/src/domain/reminderStatus';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { ReminderCard } from '../components/ReminderCard';
import { ReminderTemplates } from '../components/ReminderTemplates';
import { useReminderContext } from '../useReminderContext';

export function RemindersScreen(): ReactElement {
  const navigation = useRootNavigation();
  const states = getReminderStates(useVehicleLog().reminders, useReminderContext());
  return (
    <View className="flex-1">
      <ScrollBody bottomPadding={FLOATING_PILL_CLEARANCE}>
        {states.length === 0 && <ReminderTemplates />}
        {states.map((state) => (
          <ReminderCard key={state.reminder.id} state={state} />
        ))}
      </ScrollBody>
      <FloatingPill
        actions={[
          {
            icon: 'add',
            label: 'Add reminder',
            onPress: () => navigation.navigate('ReminderForm', {}),
          },
        ]}
      />
    </View>
  );
}
