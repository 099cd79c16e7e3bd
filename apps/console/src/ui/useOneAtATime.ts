import { useRef } from 'react';

/** Ignores a call while the last one is still running. A held key repeats faster than a button becomes disabled. */
export function useOneAtATime() {
  const running = useRef(false);
  return (work: () => Promise<unknown>): void => {
    if (running.current) return;
    running.current = true;
    void work().finally(() => (running.current = false));
  };
}
