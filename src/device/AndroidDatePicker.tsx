import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { convertToLocalDate, parseLocalDate } from '@/src/domain/localDate';
import { logError } from '@/src/lib/logError';

import type { DatePickerProps } from './DeviceAdapters';

function dismissDialog(): void {
  DateTimePickerAndroid.dismiss('date').catch((error) =>
    logError('Closing the date picker', error),
  );
}

/** Shows the system date dialog while mounted. */
export function AndroidDatePicker({ date, maxDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(date),
      maximumDate: parseLocalDate(maxDate),
      onValueChange: (_event, selectedDate) => {
        onChange(convertToLocalDate(selectedDate));
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        logError('Opening the date picker', error);
        onClose();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return dismissDialog;
  }, []);

  return null;
}
