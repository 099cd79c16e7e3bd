import { msg, type Message } from '@countersign/messages';
import * as z from 'zod';
import type { Person } from '../people/person';
import { flagParameter, PageQuery } from '../schemas/common';
import type { Purchase } from './purchase';
import { STAGES } from './stages-and-statuses';
import type { TaskAction } from './task';

const NOTIFICATION_KINDS = ['action_needed', 'decided', 'stage_changed'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What it is about, for choosing an icon: a stage, or how things turned out. */
const NOTIFICATION_TOPICS = [
  ...STAGES,
  'approved',
  'rejected',
  'returned',
  'cancelled',
  'stuck',
  'comment',
  'renewal',
  'supplier_proposal',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export const Notification = z.object({
  id: z.string(),
  userId: z.string(),
  requestId: z.string(),
  requestNumber: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  topic: z.enum(NOTIFICATION_TOPICS),
  /** Never holds an amount, so it may be shown on a lock screen. */
  title: z.string(),
  /** Two lines. */
  body: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof Notification>;

export const NotificationQuery = PageQuery.extend({ unread: flagParameter });
export type NotificationQuery = z.infer<typeof NotificationQuery>;

/** One message of the event stream. It names what changed and carries no content. */
export const LiveEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('request'), requestId: z.string() }),
  z.object({ type: z.literal('notifications') }),
  /** People, suppliers, rates or policy changed, or the stream has just opened: anything may be stale. */
  z.object({ type: z.literal('everything') }),
]);
export type LiveEvent = z.infer<typeof LiveEvent>;

export interface NewNotification {
  person: Person;
  kind: NotificationKind;
  topic: NotificationTopic;
  title: Message;
  body: Message;
  /** The step that it is about. It matters only while that step is open. */
  action?: TaskAction;
  /** It is not mailed at once, but kept for the person's next daily mail. */
  forDailyMail?: boolean;
}

/** The usual body: one line of news, and under it the request's number and title. */
export function aboutRequest({ number, title }: Purchase, news: Message): Message {
  return msg('notification.body.aboutRequest', { news, number, title });
}
