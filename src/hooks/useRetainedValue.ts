import { useState } from 'react';

/**
 * Returns the last non-null `value`, so a screen keeps its content while it closes after a delete.
 * While `isFrozen`, a retained value is not replaced.
 */
export function useRetainedValue<Value extends object>(
  value: Value | null,
  isFrozen = false,
): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  const currentValue = isFrozen ? (retainedValue ?? value) : (value ?? retainedValue);
  if (currentValue !== retainedValue) setRetainedValue(currentValue);
  return currentValue;
}
