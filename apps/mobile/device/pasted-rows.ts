import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Takes over when several rows are pasted into a field of one line. A phone's fields do not report a paste. */
export const usePastedRows: (field: RefObject<TextInput | null>, onPaste: (rows: string) => void) => void = () =>
  undefined;
