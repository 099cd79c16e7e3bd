import {
  formatDay,
  formatNumber,
  itemOf,
  supplierOf,
  type Invitation,
  type Line,
  type Person,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import type { Letter } from '../platform/mail/mailer';
import type { Reaction, Saved } from '../requests/saved';
import { issueLink } from './links';

const LINES_IN_MAIL = 5;

/** The quote page must be the mail's first link, so text that holds another is left for the page to show. */
const holdsLink = (text: string) => /:\/\/|www\./i.test(text);

/** Grouped by spaces, since many suppliers would read 1,500 as one and a half. */
export const quantityOf = ({ quantity, unit }: Line) =>
  `${formatNumber(quantity).replaceAll(',', '\u00a0')} ${unit}`.trim();

function listLines(lines: readonly Line[]): string[] {
  const listed = lines
    .map((line) => `• ${line.description}: ${quantityOf(line)}`)
    .filter((text) => !holdsLink(text))
    .slice(0, LINES_IN_MAIL);
  return listed.length < lines.length ? [...listed, 'The page has the whole list.'] : listed;
}

function passOn(message: string | null, buyer: Person): string[] {
  if (!message) return [];
  return holdsLink(message) ? [`${buyer.name} has left you a message on the page.`] : `“${message}”`.split(/\n+/);
}

function wording({ purchase, facts }: Saved, invitation: Invitation, buyer: Person): Omit<Letter, 'to' | 'link'> {
  const reminder = invitation.remindedAt !== null;
  const replyBy = formatDay(invitation.replyBy);
  return {
    replyTo: { name: buyer.name, email: buyer.email },
    subject: `${reminder ? 'Reminder: ' : ''}${facts.name} asks for your quote (${purchase.number})`,
    sender: facts.name,
    heading: reminder ? `There is time to quote until ${replyBy}` : `Please quote by ${replyBy}`,
    paragraphs: [
      `${buyer.name} of ${facts.name} ${reminder ? 'would still like' : 'asks for'} your price for:`,
      ...listLines(purchase.lines),
      ...passOn(invitation.message, buyer),
    ],
    footnote: `You need no account, and can also decline on that page. Anyone who has the link can answer in your name. To ask ${buyer.name} a question, reply to this mail.`,
  };
}

async function invitationsToMail(db: Database, { purchase, event }: Saved): Promise<Invitation[]> {
  if (event?.kind === 'supplier_reminded') return [itemOf(purchase.invitations, event.itemId)];
  if (event?.kind !== 'suppliers_invited') return [];
  const mailed = await db.query
    .selectFrom('quoteLinks')
    .select('invitationId')
    .where('requestId', '=', purchase.id)
    .execute();
  return purchase.invitations.filter(({ id }) => mailed.every(({ invitationId }) => invitationId !== id));
}

export const mailInvitations: Reaction = async (services, saved) => {
  const { db, mailer } = services;
  const { purchase, facts, event } = saved;
  for (const invitation of await invitationsToMail(db, saved)) {
    const { name, email } = supplierOf(invitation, facts);
    if (!email) continue;
    const letter = {
      ...wording(saved, invitation, itemOf(facts.officers, event?.actor.id)),
      to: { name, email },
      link: { label: 'Send your quote', url: await issueLink(services, purchase.id, invitation.id) },
    };
    db.afterCommit(() => mailer?.send(letter));
  }
};
