import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/src/constants/theme';
import { convertToLocalDate, parseLocalDate } from '@/src/domain/localDate';

import type { DatePickerProps } from './DeviceAdapters';

/** Stays open until its row is pressed again, because the month and year wheel also reports changes. */
export function IosDatePicker({ date, maxDate, onChange }: DatePickerProps): ReactElement {
  const colors = useColorScheme() === 'dark' ? THEME_COLORS.dark : THEME_COLORS.light;
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      value={parseLocalDate(date)}
      maximumDate={parseLocalDate(maxDate)}
      onValueChange={(_event, selectedDate) => onChange(convertToLocalDate(selectedDate))}
    />
  );
}
