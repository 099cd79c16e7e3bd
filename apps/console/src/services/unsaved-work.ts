import { useEffect } from 'react';

let unsavedCount = 0;

export const hasUnsavedWork = () => unsavedCount > 0;

/** While `unsaved` is true, the page is kept if the session ends. */
export function useUnsavedWork(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    unsavedCount += 1;
    return () => {
      unsavedCount -= 1;
    };
  }, [unsaved]);
}
