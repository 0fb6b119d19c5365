import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { LocalDate } from '@/src/domain/localDate';
import { formatRelativeDate } from '@/src/lib/dateFormatting';
import { useAdapters } from '@/src/providers/ServicesProvider';
import { useToday } from '@/src/providers/TodayProvider';

import type { FieldRowProps } from './FieldRow';
import { PickerRow } from './PickerRow';

type Props = Omit<FieldRowProps, 'trailing'> & {
  value: LocalDate;
  onChange(date: LocalDate): void;
};

/** Offers the dates up to today. */
export function DateRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <>
      <PickerRow
        {...rowProps}
        value={formatRelativeDate(value, today)}
        icon="calendar-outline"
        isOpen={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          date={value > today ? today : value}
          maxDate={today}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
