import { useEffect, useState } from 'react';

/** Whether `isOn` has stayed true for `delayMs`. */
export function useLasting(isOn: boolean, delayMs: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => setLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [isOn, delayMs]);
  return isOn && hasLasted;
}
