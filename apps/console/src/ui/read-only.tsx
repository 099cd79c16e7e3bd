import { createContext, use, type ReactNode } from 'react';
import { t } from './messages';

/** The shell sets it for a page that the person opens only as an auditor. */
export const ReadOnlyContext = createContext(false);

/** Drawers, fields, `ListActions` and table columns marked `changes` follow it by themselves. */
export const useReadOnly = () => use(ReadOnlyContext);

/** Goes around any other control that changes something. */
export function UnlessReadOnly({ children }: { children: ReactNode }) {
  return useReadOnly() ? null : children;
}

/** Names the button that opens a record's drawer. */
export function useEditLabel() {
  const readOnly = useReadOnly();
  return ({ name }: { name: string }) => t(readOnly ? 'common.openNamed' : 'common.editNamed', { name });
}
