import { Notification } from '@countersign/core';
import type { z } from 'zod';

/** What an alert carries, and hands back when it is tapped. */
export const AlertSubject = Notification.pick({ id: true, userId: true, requestId: true });
export type AlertSubject = z.infer<typeof AlertSubject>;

type AlertPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

/** The system's own notifications, raised by the app itself. */
export interface SystemAlerts {
  /** Whose settings hold the permission. */
  host: 'phone' | 'browser';
  /** A browser asks for permission only after a tap. */
  asksWithoutTap: boolean;
  permission: () => Promise<AlertPermission>;
  ask: () => Promise<void>;
  openSettings?: () => void;
  raise: (alert: { title: string; body: string; data: AlertSubject }) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also reports a tap that came while nobody listened. Returns the function that stops listening. */
  onTap: (listener: (subject: AlertSubject) => void) => () => void;
}

/** Work that is repeated while the app is out of sight. */
export interface BackgroundCheck {
  /** Must be called as the app loads: the system may start it for the check alone, with no screen. */
  define: (check: () => Promise<void>) => void;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}
