import type { LiveEvent } from '@countersign/core';

/** How the app hears that something changed on the server. */
export interface PushChannel {
  /** Returns the token by which the server knows this install. */
  register: () => Promise<string>;
  /** Returns the function that stops listening. */
  onMessage: (handler: (event: LiveEvent) => void) => () => void;
}
