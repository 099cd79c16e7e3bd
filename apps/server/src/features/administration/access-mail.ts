import { isDeepStrictEqual } from 'node:util';
import { CONFIRMING_ROLES, holds, roleName, type Person, type User } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Mail } from '../../platform/mail/mail-types';
import { msg, translatorFor, type Translator } from '../../platform/messages';

/** Sign-in codes go to the phone number, so it opens the account just as the e-mail address does. */
export type AccountHolder = Person & Pick<User, 'phone'>;

const ACCESS_FIELDS = ['roles', 'approvalLimit', 'email', 'phone'] as const;

const DESCRIBE: Record<(typeof ACCESS_FIELDS)[number], (person: AccountHolder) => string | Message> = {
  roles: ({ roles }) => msg('accessMail.roles', { roles: roles.map(roleName) }),
  approvalLimit: ({ approvalLimit }) =>
    approvalLimit ? msg('general.amount', { amount: approvalLimit }) : msg('accessMail.unlimited'),
  email: ({ email }) => email,
  phone: ({ phone }) => phone ?? msg('accessMail.noPhone'),
};

const MAX_LISTED = 200;

export interface AccessChange {
  person: Person;
  /** Missing for a new person, who gets a welcome mail or none. */
  formerEmail?: string;
  sentences: Message[];
}

export function accessChange(before: AccountHolder, after: AccountHolder): AccessChange | undefined {
  const sentences = ACCESS_FIELDS.flatMap((field) => {
    const [was, now] = [DESCRIBE[field](before), DESCRIBE[field](after)];
    return isDeepStrictEqual(was, now) ? [] : msg(`accessMail.changed.${field}`, { now, was });
  });
  return sentences.length > 0 ? { person: after, formerEmail: before.email, sentences } : undefined;
}

/** Anyone new who can approve or confirm is announced, so that nobody can secretly give themselves a second account. */
export function newAuthority(person: AccountHolder): AccessChange[] {
  if (!CONFIRMING_ROLES.some((role) => holds(person, role))) return [];
  const given = ACCESS_FIELDS.filter((field) => field !== 'phone' || person.phone !== null).map((field) =>
    msg(`accessMail.given.${field}`, { value: DESCRIBE[field](person) }),
  );
  return [{ person, sentences: [msg('accessMail.added'), ...given] }];
}

function wordingOf(t: Translator, changes: readonly AccessChange[]): Pick<Mail, 'heading' | 'paragraphs'> {
  const [first, second] = changes;
  if (first && !second)
    return {
      heading: t('accessMail.heading', { name: first.person.name }),
      paragraphs: first.sentences.map((each) => t(each)),
    };
  const paragraphs = changes
    .slice(0, MAX_LISTED)
    .map(({ person, sentences }) =>
      t('accessMail.person', { name: person.name, changes: sentences.map((each) => t(each)).join(' ') }),
    );
  if (changes.length > MAX_LISTED) paragraphs.push(t('accessMail.others'));
  return { heading: t('accessMail.headingForMany', { count: changes.length }), paragraphs };
}

/**
 * Tells each person, at their old address too, and the other administrators, so that no access changes unseen.
 * An administrator gets one mail, however many people an import changed.
 */
export function* accessMails(
  changes: readonly AccessChange[],
  actor: Person | null,
  company: CompanySnapshot,
): Generator<Mail> {
  const mail = (person: Person, about: readonly AccessChange[], email = person.email): Mail => {
    const t = translatorFor(person, company);
    const footnote = actor ? t('accessMail.changedBy', { name: actor.name }) : t('accessMail.changedOnServer');
    const wording = wordingOf(t, about);
    return {
      ...wording,
      to: { name: person.name, email },
      locale: t.locale,
      subject: wording.heading,
      sender: company.name,
      footnote,
    };
  };

  for (const admin of company.roleHolders.filter((holder) => holds(holder, 'admin'))) {
    const ofOthers = changes.filter(({ person }) => person.id !== admin.id);
    if (admin.id !== actor?.id && ofOthers.length > 0) yield mail(admin, ofOthers);
  }
  for (const change of changes) {
    const { person, formerEmail } = change;
    if (!person.active || !formerEmail) continue;
    for (const email of new Set([formerEmail, person.email])) yield mail(person, [change], email);
  }
}
