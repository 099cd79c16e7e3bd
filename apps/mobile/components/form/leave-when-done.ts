import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Navigation acts on whichever screen is in front, and by the time a reply comes that may be another. */
export function useLeaveWhen(done: boolean, leave: () => void): void {
  const inFront = useIsFocused();
  const leaveNow = useEffectEvent(leave);
  useEffect(() => {
    if (done && inFront) leaveNow();
  }, [done, inFront]);
}
