import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { IconTile } from '@/src/components/common/IconTile';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { SERVICE_TYPE_ICONS } from '@/src/constants/recordIcons';
import { getOdometerReadings } from '@/src/domain/odometer';
import { estimateDueDate } from '@/src/domain/reminderEstimate';
import type { ReminderState } from '@/src/domain/reminderStatus';
import { SERVICE_TYPE_LABELS } from '@/src/domain/serviceTypes';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';
import { useIsNarrow } from '@/src/hooks/useIsNarrow';
import { joinLabels } from '@/src/lib/joinLabels';
import { useRootNavigation } from '@/src/navigation/routes';
import { useToday } from '@/src/providers/TodayProvider';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import {
  describeDueValues,
  describeEstimate,
  describeInterval,
  describeRemaining,
  STATUS_STYLES,
} from '../reminderText';

type Props = { state: ReminderState };

export function ReminderCard({ state }: Props): ReactElement {
  const navigation = useRootNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { vehicle, records } = useVehicleLog();
  const { reminder, nextDeadline } = state;
  const { label: statusLabel, tone, barColor } = STATUS_STYLES[state.status];
  const intervalText = describeInterval(reminder, vehicle, formatter);
  const subtitle = `${SERVICE_TYPE_LABELS[reminder.type]} · every ${intervalText}`;
  const dueText = describeDueValues(state, vehicle, formatter);
  const estimatedDate = estimateDueDate(state, getOdometerReadings(records), today);

  return (
    <Card className="px-4 pb-4">
      <Pressable
        role="button"
        aria-label={joinLabels(`Edit ${reminder.title}`, subtitle, statusLabel)}
        onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
        className="flex-row items-center gap-3 pb-3 pt-4 active:opacity-60"
      >
        {!isNarrow && <IconTile icon={SERVICE_TYPE_ICONS[reminder.type]} tone={tone} />}
        <View className="flex-1">
          <AppText weight="semibold">{reminder.title}</AppText>
          <AppText variant="label" color="text-secondary">
            {subtitle}
          </AppText>
        </View>
        <Badge label={statusLabel} tone={tone} />
      </Pressable>
      <ProgressBar label="Interval used" progress={nextDeadline.progress} color={barColor} />
      <View className={`mt-2.5 gap-3 ${isLargeText ? '' : 'flex-row items-center'}`}>
        <View accessible className="shrink grow">
          <AppText weight="semibold">{describeRemaining(nextDeadline, vehicle, formatter)}</AppText>
          <AppText variant="caption" color="text-secondary">
            {estimatedDate ? `${dueText} · ${describeEstimate(estimatedDate, today)}` : dueText}
          </AppText>
        </View>
        <Button
          label="Mark done"
          accessibilityLabel={`Mark done: ${reminder.title}`}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('ServiceEntryForm', { completedReminderId: reminder.id })
          }
        />
      </View>
    </Card>
  );
}
