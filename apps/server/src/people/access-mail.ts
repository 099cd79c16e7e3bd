import { formatAmount, holds, ROLE_NAMES, toAmount, type Person } from '@countersign/core';
import type { Administration } from '../company/administration';

const ACCESS: Record<string, (person: Person) => string> = {
  Roles: ({ roles }) => roles.map((role) => ROLE_NAMES[role]).join(', '),
  'Approval limit': ({ approvalLimit }) => (approvalLimit ? formatAmount(toAmount(approvalLimit)) : 'unlimited'),
  'E-mail address': ({ email }) => email,
};

/** Tells the person, at their old address too, and the other administrators, so that no access changes unseen. */
export function mailAccessChange({ services, actor, company }: Administration, before: Person, after: Person): void {
  const paragraphs = Object.entries(ACCESS)
    .filter(([, describe]) => describe(before) !== describe(after))
    .map(([label, describe]) => `${label}: now ${describe(after)}; was ${describe(before)}.`);
  if (paragraphs.length === 0) return;

  const administrators = company.officers.filter((officer) => holds(officer, 'admin') && officer.id !== actor?.id);
  const people = [before, after, ...administrators].filter(({ id }) => after.active || id !== after.id);
  const heading = `${after.name}’s access was changed`;
  for (const { name, email } of new Map(people.map((person) => [person.email, person])).values()) {
    const letter = {
      to: { name, email },
      subject: heading,
      sender: company.name,
      heading,
      paragraphs,
      footnote: `Changed ${actor ? `by ${actor.name}` : 'on the server'}. If this looks wrong, tell an administrator.`,
    };
    services.db.afterCommit(() => services.mailer?.send(letter));
  }
}
