import { type KeyboardEvent, type ReactElement, useRef } from 'react';

import { FONT_FAMILIES } from '@/src/constants/theme';
import type { DatePickerProps } from '@/src/device/DeviceAdapters';

const INPUT_STYLE = {
  margin: '8px 16px',
  padding: 12,
  borderRadius: 8,
  fontFamily: FONT_FAMILIES.regular,
  color: 'var(--color-text)',
  background: 'var(--color-surface-muted)',
  colorScheme: 'light dark',
};

/** A date from the calendar applies at once. A typed date applies on Enter; Escape cancels. */
export function BrowserDatePicker({
  date,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const isKeyPressed = useRef(false);

  function submitDate(input: HTMLInputElement): void {
    if (!input.reportValidity()) return;
    onChange(input.value);
    onClose();
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    isKeyPressed.current = true;
    if (event.key === 'Enter') submitDate(event.currentTarget);
    if (event.key === 'Escape') onClose();
  }

  return (
    <input
      type="date"
      aria-label="Choose a date"
      autoFocus
      required
      defaultValue={date}
      max={maxDate}
      style={INPUT_STYLE}
      onKeyDown={handleKeyDown}
      onKeyUp={() => {
        isKeyPressed.current = false;
      }}
      onChange={(event) => {
        if (!isKeyPressed.current) submitDate(event.currentTarget);
      }}
    />
  );
}
