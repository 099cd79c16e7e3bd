import { formatMoney, holds, type Person, type User } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Mail } from '../../platform/mail/mail-types';
import { t } from '../../platform/messages';

/** Sign-in codes go to the phone number, so it opens the account just as the e-mail address does. */
export type AccountHolder = Person & Pick<User, 'phone'>;

const ACCESS_FIELDS = ['roles', 'approvalLimit', 'email', 'phone'] as const;

const DESCRIBE: Record<(typeof ACCESS_FIELDS)[number], (person: AccountHolder) => string> = {
  roles: ({ roles }) => roles.map((role) => t(`role.${role}`)).join(', '),
  approvalLimit: ({ approvalLimit }) => (approvalLimit ? formatMoney(approvalLimit) : t('accessMail.unlimited')),
  email: ({ email }) => email,
  phone: ({ phone }) => phone ?? t('accessMail.noPhone'),
};

const MAX_LISTED = 200;

export interface AccessChange {
  person: Person;
  /** Missing for a new person, who gets a welcome mail or none. */
  formerEmail?: string;
  sentences: string[];
}

export function accessChange(before: AccountHolder, after: AccountHolder): AccessChange | undefined {
  const sentences = ACCESS_FIELDS.flatMap((field) => {
    const [was, now] = [DESCRIBE[field](before), DESCRIBE[field](after)];
    return was === now ? [] : t(`accessMail.changed.${field}`, { now, was });
  });
  return sentences.length > 0 ? { person: after, formerEmail: before.email, sentences } : undefined;
}

/** A new administrator or final approver is announced, so that nobody can secretly give themselves a second account. */
export function newAuthority(person: AccountHolder): AccessChange[] {
  if (!holds(person, 'admin') && !holds(person, 'final_approver')) return [];
  const given = ACCESS_FIELDS.filter((field) => field !== 'phone' || person.phone !== null).map((field) =>
    t(`accessMail.given.${field}`, { value: DESCRIBE[field](person) }),
  );
  return [{ person, sentences: [t('accessMail.added'), ...given] }];
}

function wordingOf(changes: readonly AccessChange[]): Pick<Mail, 'heading' | 'paragraphs'> {
  const [first, second] = changes;
  if (first && !second)
    return { heading: t('accessMail.heading', { name: first.person.name }), paragraphs: first.sentences };
  const paragraphs = changes
    .slice(0, MAX_LISTED)
    .map(({ person, sentences }) => t('accessMail.person', { name: person.name, changes: sentences.join(' ') }));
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
  const footnote = actor ? t('accessMail.changedBy', { name: actor.name }) : t('accessMail.changedOnServer');
  const mail = (to: Mail['to'], about: readonly AccessChange[]): Mail => {
    const wording = wordingOf(about);
    return { ...wording, to, subject: wording.heading, sender: company.name, footnote };
  };

  for (const { id, name, email } of company.roleHolders.filter((holder) => holds(holder, 'admin'))) {
    const ofOthers = changes.filter(({ person }) => person.id !== id);
    if (id !== actor?.id && ofOthers.length > 0) yield mail({ name, email }, ofOthers);
  }
  for (const change of changes) {
    const { person, formerEmail } = change;
    if (!person.active || !formerEmail) continue;
    for (const email of new Set([formerEmail, person.email])) yield mail({ name: person.name, email }, [change]);
  }
}
