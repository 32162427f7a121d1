import { useState } from 'react';

/**
 * Returns `value`, or its last non-null value, so that a sheet keeps its content while it closes.
 * `value` must keep its identity between renders.
 */
export function useLastPresentValue<Value>(value: Value | null | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value ?? undefined);
  const presentValue = value ?? lastValue;
  if (presentValue !== lastValue) setLastValue(presentValue);
  return presentValue;
}
