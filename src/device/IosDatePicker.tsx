import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { convertToLocalDate, parseLocalDate } from '@/src/domain/localDate';

import type { DatePickerProps } from './DeviceAdapters';

export function IosDatePicker({ date, maxDate, onClose }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseLocalDate(date)}
      maximumDate={parseLocalDate(maxDate)}
      onValueChange={(_event, selectedDate) => onClose(convertToLocalDate(selectedDate))}
    />
  );
}
