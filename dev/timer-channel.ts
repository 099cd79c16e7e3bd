import type { LiveEvent } from '@countersign/core';
import type { PushChannel } from '../apps/mobile/context/push-channel';

/** Announces notifications at every tick, for running the app without the server's event stream. */
export function createTimerChannel(everyMs = 1000, event: LiveEvent = { type: 'notifications' }): PushChannel {
  const token = `timer-${Math.random().toString(36).slice(2)}`;
  return {
    register: () => Promise.resolve(token),
    onMessage(handler) {
      const timer = setInterval(() => handler(event), everyMs);
      return () => clearInterval(timer);
    },
  };
}
