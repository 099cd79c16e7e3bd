import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker, type Location } from 'react-router';
import { confirm } from './confirm';
import { useUnsavedWork } from './unsaved-work';

export const confirmDiscard = ({ inDoubt, busy }: { inDoubt: boolean; busy: boolean }) =>
  confirm({
    title: 'Discard your changes?',
    body:
      inDoubt || busy
        ? 'Your last try has had no answer, so it may have been saved. Discarding does not undo that.'
        : 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before unsaved work is lost to another page, a reload or a closed tab. `placeOf` says what another page is. */
export function useLeaveGuard(
  unsaved: boolean,
  confirmLeaving: () => Promise<boolean>,
  placeOf = ({ pathname }: Location) => pathname,
): void {
  useUnsavedWork(unsaved);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => unsaved && placeOf(currentLocation) !== placeOf(nextLocation),
  );
  const ask = useEffectEvent(confirmLeaving);
  useEffect(() => {
    if (blocker.state === 'blocked') void ask().then((yes) => (yes ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  useWindowEvent('beforeunload', (event) => {
    if (unsaved) event.preventDefault();
  });
}
