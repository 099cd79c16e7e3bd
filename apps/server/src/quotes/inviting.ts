import {
  formatDay,
  formatNumber,
  itemOf,
  refuse,
  supplierOf,
  type Invitation,
  type Line,
  type Person,
} from '@countersign/core';
import type { Database } from '../platform/database/database';
import { Refused } from '../platform/http/refused';
import type { Letter } from '../platform/mail/mailer';
import type { Reaction, Saved } from '../requests/saved';
import { issueLink } from './links';

const LINES_IN_MAIL = 5;
const SUBJECT_PREFIXES = { first: '', reminder: 'Reminder: ', extension: 'More time: ' };
const NO_MAIL =
  'Invitations go by mail, and no mail server is set up. Tell your administrator, or add the offers yourself';

interface Mailing {
  invitation: Invitation;
  occasion: keyof typeof SUBJECT_PREFIXES;
}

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

function wording(
  { purchase, facts }: Saved,
  { invitation, occasion }: Mailing,
  buyer: Person,
): Omit<Letter, 'to' | 'link'> {
  const again = occasion !== 'first';
  const quoted = invitation.status === 'quoted';
  const replyBy = formatDay(invitation.replyBy);
  const asks = again ? 'would still like' : 'asks for';
  return {
    replyTo: { name: buyer.name, email: buyer.email },
    subject: `${SUBJECT_PREFIXES[occasion]}${facts.name} asks for your quote (${purchase.number})`,
    sender: facts.name,
    heading: again
      ? `There is time to ${quoted ? 'change your quote' : 'quote'} until ${replyBy}`
      : `Please quote by ${replyBy}`,
    paragraphs: [
      `${buyer.name} of ${facts.name} ${quoted ? 'already has' : asks} your price for:`,
      ...listLines(purchase.lines),
      ...passOn(invitation.message, buyer),
    ],
    footnote: `You need no account, and can also decline on that page. Anyone who has the link can answer in your name. To ask ${buyer.name} a question, reply to this mail.`,
  };
}

/** Whoever is reminded, or has not yet been told their reply date. */
async function mailingsDue(db: Database, { purchase, event }: Saved): Promise<Mailing[]> {
  if (event?.kind === 'supplier_reminded')
    return [{ invitation: itemOf(purchase.invitations, event.itemId), occasion: 'reminder' }];
  if (event?.kind !== 'suppliers_invited') return [];
  const links = await db.query
    .selectFrom('quoteLinks')
    .select(['invitationId', 'mailedReplyBy'])
    .where('requestId', '=', purchase.id)
    .execute();
  return purchase.invitations.flatMap((invitation): Mailing[] => {
    const told = links.filter((link) => link.invitationId === invitation.id).map((link) => link.mailedReplyBy);
    if (told.includes(invitation.replyBy)) return [];
    return [{ invitation, occasion: told.length > 0 || invitation.status === 'quoted' ? 'extension' : 'first' }];
  });
}

export const mailInvitations: Reaction = async (services, saved) => {
  const { db, mailer } = services;
  const { purchase, facts, event } = saved;
  for (const mailing of await mailingsDue(db, saved)) {
    // Otherwise the request would wait for answers that cannot come.
    if (!mailer) throw new Refused(refuse('invalid', { message: NO_MAIL }));
    const { name, email } = supplierOf(mailing.invitation, facts);
    if (!email) continue;
    const label = mailing.invitation.status === 'quoted' ? 'See your quote' : 'Send your quote';
    const letter = {
      ...wording(saved, mailing, itemOf(facts.officers, event?.actor.id)),
      to: { name, email },
      link: { label, url: await issueLink(services, purchase.id, mailing.invitation) },
    };
    db.afterCommit(() => mailer.send(letter));
  }
};
