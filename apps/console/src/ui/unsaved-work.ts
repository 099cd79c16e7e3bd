import { useEffect } from 'react';

let holders = 0;

export const hasUnsavedWork = () => holders > 0;

/** While `unsaved` is true, the page is kept if the session ends. */
export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    holders += 1;
    return () => {
      holders -= 1;
    };
  }, [unsaved]);
}
