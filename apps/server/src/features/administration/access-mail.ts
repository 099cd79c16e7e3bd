import { formatMoney, holds, type Person, type User } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Mail } from '../../platform/mail/mailer';
import { t } from '../../platform/messages';

/** Sign-in codes go to the phone number, so it opens the account just as the e-mail address does. */
export type AccountHolder = Person & Pick<User, 'phone'>;

const NONE = 'none';

const ACCESS: Record<string, (person: AccountHolder) => string> = {
  Roles: ({ roles }) => roles.map((role) => t(`role.${role}`)).join(', '),
  'Approval limit': ({ approvalLimit }) => (approvalLimit ? formatMoney(approvalLimit) : 'unlimited'),
  'E-mail address': ({ email }) => email,
  'Phone number': ({ phone }) => phone ?? NONE,
};

const MOST_LISTED = 200;

export interface AccessChange {
  person: Person;
  /** Missing for a new person, who gets a welcome mail or none. */
  formerEmail?: string;
  sentences: string[];
}

export function accessChange(before: AccountHolder, after: AccountHolder): AccessChange | undefined {
  const sentences = Object.entries(ACCESS).flatMap(([label, describe]) => {
    const [was, now] = [describe(before), describe(after)];
    return was === now ? [] : `${label}: now ${now}; was ${was}.`;
  });
  return sentences.length > 0 ? { person: after, formerEmail: before.email, sentences } : undefined;
}

/** Otherwise an administrator could get round the rule on their own authority, unseen, with a second account. */
export function newAuthority(person: AccountHolder): AccessChange[] {
  if (!holds(person, 'admin') && !holds(person, 'final_approver')) return [];
  return [
    {
      person,
      sentences: [
        'Added as a new person.',
        ...Object.entries(ACCESS)
          .filter(([, describe]) => describe(person) !== NONE)
          .map(([label, describe]) => `${label}: ${describe(person)}.`),
      ],
    },
  ];
}

function wordingOf(changes: readonly AccessChange[]): Pick<Mail, 'heading' | 'paragraphs'> {
  const [first, second] = changes;
  if (first && !second) return { heading: `${first.person.name}’s access was changed`, paragraphs: first.sentences };
  const paragraphs = changes
    .slice(0, MOST_LISTED)
    .map(({ person, sentences }) => `${person.name}. ${sentences.join(' ')}`);
  if (changes.length > MOST_LISTED) paragraphs.push('The audit log lists the others.');
  return { heading: `${changes.length} people’s access was changed`, paragraphs };
}

/**
 * Tells each person, at their old address too, and the other administrators, so that no access changes unseen.
 * An administrator gets one letter, however many people an import changed.
 */
export function* accessMails(
  changes: readonly AccessChange[],
  actor: Person | null,
  company: CompanySnapshot,
): Generator<Mail> {
  const footnote = `Changed ${actor ? `by ${actor.name}` : 'on the server'}. If this looks wrong, tell an administrator.`;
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
