import { useEffect } from 'react';

let holders = 0;

export const hasUnsavedWork = () => holders > 0;

/** While this is true, the page outlasts the end of the session. */
export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    holders += 1;
    return () => {
      holders -= 1;
    };
  }, [unsaved]);
}
