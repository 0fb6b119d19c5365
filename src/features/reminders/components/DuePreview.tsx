import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/src/constants/layout';
import { getReminderState } from '@/src/domain/reminderStatus';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useVehicleLog } from '@/src/providers/VehicleLogProvider';

import type { ReminderForm, ReminderFormSchema } from '../reminderFormSchema';
import { describeDueValues, describeRemaining } from '../reminderText';
import { useReminderContext } from '../useReminderContext';

type Props = { form: ReminderForm; schema: ReminderFormSchema };

/** The due value that the form's input gives so far. */
export function DuePreview({ form: { control }, schema }: Props): ReactElement {
  const { vehicle } = useVehicleLog();
  const formatter = useFormatter();
  const context = useReminderContext();
  const { data: reminder } = schema.safeParse(useWatch({ control }));
  const state = reminder && getReminderState(reminder, context);

  return (
    <View accessible className="flex-1">
      {state && (
        <AppText variant="label" weight="semibold" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {describeDueValues(state, vehicle, formatter)}
        </AppText>
      )}
      <AppText
        variant="caption"
        color="text-secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {state
          ? describeRemaining(state.nextDeadline, vehicle, formatter)
          : 'Fill in the form to see when it is due'}
      </AppText>
    </View>
  );
}
