import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/src/components/common/Notice';
import type { ServiceEntry } from '@/src/domain/entities';
import { findReminderOffers, getReminderTemplate } from '@/src/domain/reminderTemplates';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { showSuccessToast } from '@/src/lib/toasts';
import { useRootNavigation } from '@/src/navigation/routes';
import { useRepository } from '@/src/providers/ServicesProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

type Props = { service: ServiceEntry; className?: string };

/** Offers to reset or to create the reminders that match `service`. */
export function ReminderOffers({ service, className = '' }: Props): ReactElement | null {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const { vehicle, reminders } = useVehicleLog();
  const { runAction } = useExclusiveAction();
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const { resettableReminders, uncoveredTypes } = findReminderOffers(service, reminders);

  async function resetReminder(reminderId: string): Promise<void> {
    await repository.resetReminder(reminderId, service.id);
    showSuccessToast('Reminder reset');
  }

  const resetOffers = resettableReminders.map(({ id, title }) => ({
    key: id,
    message: `Does this cover “${title}”?`,
    action: { label: 'Reset reminder', onPress: () => runAction(() => resetReminder(id)) },
  }));
  const createOffers = uncoveredTypes.map((templateType) => ({
    key: templateType,
    message: 'Create reminder from this?',
    action: {
      label: getReminderTemplate(templateType, vehicle.distanceUnit).title,
      onPress: () => navigation.navigate('ReminderForm', { templateType, serviceId: service.id }),
    },
  }));
  const offers = [...resetOffers, ...createOffers].filter(
    ({ key }) => !dismissedKeys.includes(key),
  );
  if (offers.length === 0) return null;

  return (
    <View className={`gap-2 ${className}`}>
      {offers.map(({ key, message, action }) => (
        <Notice
          key={key}
          icon="notifications-outline"
          message={message}
          action={action}
          onDismiss={() => setDismissedKeys([...dismissedKeys, key])}
        />
      ))}
    </View>
  );
}
