import { useState } from 'react';

/** Returns the last non-null `value`, so a screen keeps its content while it closes after a delete. */
export function useRetainedValue<Value extends object>(value: Value | null): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
