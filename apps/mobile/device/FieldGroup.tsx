import type { PropsWithChildren } from 'react';

/** One of many rows of fields. Only a browser needs them kept apart. */
export function FieldGroup({ children }: PropsWithChildren) {
  return children;
}
