import { useEffect, useMemo, useState } from 'react';
import throttle from 'lodash.throttle';

/** Returns `value`, updated at most once every `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const updateValue = useMemo(() => throttle(setThrottledValue, intervalMs), [intervalMs]);

  useEffect(() => {
    updateValue(value);
  }, [value, updateValue]);
  useEffect(() => updateValue.cancel, [updateValue]);

  return throttledValue;
}
