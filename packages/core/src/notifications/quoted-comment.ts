import { msg, type Message } from '@countersign/messages';
import type { TimelineEntry } from '../model/timeline';

const onOneLine = (comment: string) => comment.replace(/\s+/g, ' ');

export const quoted = (comment: string) => msg('notification.body.quoted', { comment: onOneLine(comment) });

export function quotedWithAuthor({ actor, comment = '' }: TimelineEntry): Message {
  return msg('notification.body.quotedWithAuthor', { name: actor.name, comment: onOneLine(comment) });
}
