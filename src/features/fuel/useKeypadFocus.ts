import { useState } from 'react';

import type { FuelForm } from './fuelFormSchema';

const FIELD_ORDER = ['odometer', 'volume', 'pricePerUnit', 'totalCost'] as const;

type FieldName = (typeof FIELD_ORDER)[number];

type KeypadFocus = {
  focusedName: FieldName | null;
  trackFocus(name: FieldName, isFocused: boolean): void;
  focusNextField(): void;
};

/** Drives the Next button, which stands in for the return key that a number pad lacks. */
export function useKeypadFocus(form: FuelForm): KeypadFocus {
  const [latestFocus, setLatestFocus] = useState<{ name: FieldName; isFocused: boolean }>();

  function trackFocus(name: FieldName, isFocused: boolean): void {
    // The previous field's blur can arrive after the next field's focus.
    setLatestFocus((focus) => (isFocused || focus?.name === name ? { name, isFocused } : focus));
  }

  function focusNextField(): void {
    const nextIndex = latestFocus ? FIELD_ORDER.indexOf(latestFocus.name) + 1 : 0;
    form.setFocus(FIELD_ORDER[nextIndex] ?? FIELD_ORDER[0]);
  }

  return {
    focusedName: latestFocus?.isFocused ? latestFocus.name : null,
    trackFocus,
    focusNextField,
  };
}
