import { useEffect } from 'react';
import { TICKS_KEY } from '../../api';

export const hasTicks = () => sessionStorage.getItem(TICKS_KEY) !== null;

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
    // An older browser cannot tell the two apart, and asks both times.
    if ('navigation' in globalThis) navigation.addEventListener('navigate', noteLink, { signal });
    addEventListener('beforeunload', ask, { signal });
    return () => listening.abort();
  }, []);
}
