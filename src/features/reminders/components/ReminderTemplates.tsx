import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { IconTile } from '@/src/components/common/IconTile';
import { MenuRow } from '@/src/components/common/MenuRow';
import { SERVICE_TYPE_ICONS } from '@/src/constants/recordIcons';
import { getReminderTemplate, getSuggestedTypes } from '@/src/domain/reminderTemplates';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useRootNavigation } from '@/src/navigation/routes';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import { describeInterval } from '../reminderText';

/** The empty state of the Reminders tab. */
export function ReminderTemplates(): ReactElement {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const vehicleLog = useVehicleLog();
  const suggestedTypes = getSuggestedTypes(vehicleLog);
  const { vehicle } = vehicleLog;
  return (
    <Card className="overflow-hidden">
      <View className="flex-row items-center gap-3 border-b border-border p-4">
        <IconTile icon="notifications" size="large" />
        <View className="flex-1">
          <AppText role="heading" variant="title">
            No reminders yet
          </AppText>
          <AppText variant="label" color="text-secondary">
            Start with a common one.
          </AppText>
        </View>
      </View>
      {suggestedTypes.map((templateType, index) => {
        const template = getReminderTemplate(templateType, vehicle.distanceUnit);
        return (
          <MenuRow
            key={templateType}
            icon={SERVICE_TYPE_ICONS[templateType]}
            label={template.title}
            value={describeInterval(template, vehicle, formatter)}
            hasDivider={index < suggestedTypes.length - 1}
            onPress={() => navigation.navigate('ReminderForm', { templateType })}
          />
        );
      })}
    </Card>
  );
}
