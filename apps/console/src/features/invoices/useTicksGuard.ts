import { useEffect } from 'react';
import { hasTicks } from '../../services/ticked-invoices';

/** Asks before the tab closes with invoices ticked, on any page of the console. A link keeps the tab, and its ticks. */
export function useTicksGuard(): void {
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    let followsLink = false;

    function noteLink({ destination, downloadRequest }: NavigateEvent) {
      followsLink = !destination.sameDocument && downloadRequest === null;
    }
    function ask(event: BeforeUnloadEvent) {
      if (hasTicks() && !followsLink) event.preventDefault();
      followsLink = false;
    }
    // A browser without the Navigation API cannot tell a link from closing the tab, so it asks for both.
    if ('navigation' in globalThis) navigation.addEventListener('navigate', noteLink, { signal });
    addEventListener('beforeunload', ask, { signal });
    return () => listening.abort();
  }, []);
}
