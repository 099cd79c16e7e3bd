import { useRef } from 'react';

/** Ignores a start while the one before is under way. A key that is held down repeats before a button is disabled. */
export function useOneAtATime() {
  const running = useRef(false);
  return (work: () => Promise<unknown>): void => {
    if (running.current) return;
    running.current = true;
    void work().finally(() => (running.current = false));
  };
}
