/** The browser build talks to the server that it came from. */
export function fixedServerAddress(): string | null {
  return window.location.origin;
}
