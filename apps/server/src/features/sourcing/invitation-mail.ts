import {
  itemOf,
  quantityOf,
  refuse,
  supplierOf,
  type Invitation,
  type Line,
  type Person,
  type TimelineEntry,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Mail } from '../../platform/mail/mail-types';
import { mailTracker } from '../../platform/mail/tracking';
import { msg, translatorFor, type Translator } from '../../platform/messages';
import { mailHeartbeat, noteMailing } from '../../purchases/actions/mail-heartbeat';
import { changeUnattended } from '../../purchases/actions/transactions';
import type { RequestWithActor, Services } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { recordInvitationOutcome } from './mail-outcome';
import { discardLink, issueLink } from './quote-links';

const LINES_IN_MAIL = 5;

interface Mailing {
  invitation: Invitation;
  occasion: 'first' | 'reminder' | 'extension';
}

/** The quote page must be the mail's first link, so text that holds another is left for the page to show. */
const containsLink = (text: string) => /:\/\/|www\./i.test(text);

function listLines(t: Translator, lines: readonly Line[]): string[] {
  const listed = lines
    .map((line) => t('invitationMail.line', { description: line.description, quantity: quantityOf(line) }))
    .filter((text) => !containsLink(text))
    .slice(0, LINES_IN_MAIL);
  return listed.length < lines.length ? [...listed, t('invitationMail.moreLines')] : listed;
}

function buyerMessage(t: Translator, message: string | null, buyer: Person): string[] {
  if (!message) return [];
  return containsLink(message)
    ? [t('invitationMail.messageOnPage', { buyer: buyer.name })]
    : t('invitationMail.message', { message }).split(/\n+/);
}

function wording(
  t: Translator,
  { purchase, data }: RequestWithActor,
  { invitation, occasion }: Mailing,
  buyer: Person,
): Omit<Mail, 'to' | 'link'> {
  const unanswered = occasion === 'first' ? 'first' : 'again';
  const variant = invitation.status === 'quoted' ? 'quoted' : unanswered;
  return {
    locale: t.locale,
    replyTo: { name: buyer.name, email: buyer.email },
    subject: t(`invitationMail.subject.${occasion}`, { company: data.name, number: purchase.number }),
    sender: data.name,
    heading: t(`invitationMail.heading.${variant}`, { replyBy: invitation.replyBy }),
    paragraphs: [
      t(`invitationMail.intro.${variant}`, { buyer: buyer.name, company: data.name }),
      ...listLines(t, purchase.lines),
      ...buyerMessage(t, invitation.message, buyer),
    ],
    footnote: t('invitationMail.footnote', { buyer: buyer.name }),
  };
}

/** The suppliers to mail: those who are reminded, are invited again, or have not yet been told their reply date. */
async function mailingsDue(db: Database, { purchase }: RequestWithActor, event?: TimelineEntry): Promise<Mailing[]> {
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
    const isDue = event.itemId
      ? event.itemId === invitation.id
      : invitation.mail === 'sending' && !told.includes(invitation.replyBy);
    const isExtension = invitation.status === 'quoted' || told.some((day) => day !== invitation.replyBy);
    return isDue ? [{ invitation, occasion: isExtension ? 'extension' : 'first' }] : [];
  });
}

/** Gives the follow-up to inviting and reminding. It mails the suppliers after the commit, and records how that went. */
export function invitationMailing(app: Http, services: Services): (request: RequestWithActor) => Promise<void> {
  const track = mailTracker(app, services.mailer);
  return async (request) => {
    const { db, mailer } = services;
    const { seq, purchase, data, actor } = request;
    // Otherwise the request would wait for answers that cannot come.
    if (!mailer) throw new Refused(refuse('invalid', { message: msg('invitationMail.noMailServer') }));
    await noteMailing(services, purchase.id);

    for (const due of await mailingsDue(db, request, (await readTimeline(db, seq)).at(-1))) {
      const { invitation, occasion } = due;
      const supplier = supplierOf(invitation, data);
      const { name, email } = supplier;
      if (!email) continue;
      const t = translatorFor(supplier, data);
      const link = await issueLink(services, purchase.id, invitation);
      const mail = {
        ...wording(t, request, due, itemOf(data.roleHolders, actor.id)),
        to: { name, email },
        link: {
          label: invitation.status === 'quoted' ? t('invitationMail.seeQuote') : t('invitationMail.sendQuote'),
          url: link.url,
        },
      };
      const { id: invitationId, replyBy } = invitation;
      const mailing = { invitationId, replyBy, isReminder: occasion === 'reminder', buyerId: actor.id };
      const send = async () => {
        const outcome = await mailer.deliver(mail, { urgent: true });
        await changeUnattended(services, purchase.id, async (current) => {
          if (outcome.state === 'failed') await discardLink(db, link.token);
          await recordInvitationOutcome(services, current, mailing, outcome);
        });
      };
      db.afterCommit(() => track({ send, heartbeat: mailHeartbeat(services, purchase.id) }));
    }
  };
}
