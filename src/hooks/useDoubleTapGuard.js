import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns true for a moment after `value` changes. The second tap of a double tap would otherwise
 * reach whatever the first tap put under the finger.
 */
export function useDoubleTapGuard(value) {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return;
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value, settledValue]);

  return value !== settledValue;
}
