import { useEffect, useReducer } from 'react';

const SECOND_MS = 1_000;

/** Counts down to `time`. Returns 0 once it has passed, and without one. */
export function useSecondsUntil(time: string | undefined): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const secondCount = time
    ? Math.max(0, Math.ceil((Date.parse(time) - Date.now()) / SECOND_MS))
    : 0;
  const isCounting = secondCount > 0;

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const timer = setInterval(rerender, SECOND_MS);
    return () => clearInterval(timer);
  }, [isCounting]);

  return secondCount;
}
