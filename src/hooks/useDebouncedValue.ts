import { useEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';

/** Returns the last `value` that stayed unchanged for `delayMs`. The first value has no delay. */
export function useDebouncedValue<Value>(value: Value, delayMs = 250): Value {
  const { clock } = useDevice();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(
    () =>
      value === debouncedValue
        ? undefined
        : clock.startTimer(() => setDebouncedValue(value), delayMs),
    [clock, value, debouncedValue, delayMs],
  );

  return debouncedValue;
}
