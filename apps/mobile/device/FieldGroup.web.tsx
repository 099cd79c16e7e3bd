import type { PropsWithChildren } from 'react';

/** One of many rows of fields. Each is a form of its own, because autofill reads a field's whole form after every key. */
export function FieldGroup({ children }: PropsWithChildren) {
  return (
    <form role="none" onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
