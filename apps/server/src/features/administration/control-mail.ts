import { holds, type Person } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Mail } from '../../platform/mail/mailer';

/** One letter for each other administrator and each person in finance, however many rates an import changed. */
export function controlMails(notices: string[], actor: Person | null, company: CompanySnapshot): Mail[] {
  if (notices.length === 0) return [];
  const heading =
    notices.length === 1 ? 'A spending control was changed' : `${notices.length} spending controls were changed`;
  const footnote = `Changed ${actor ? `by ${actor.name}` : 'on the server'}. Administrators and finance are told of such changes because they affect what can be approved and paid.`;
  return company.roleHolders
    .filter((holder) => holder.id !== actor?.id && (holds(holder, 'admin') || holds(holder, 'finance')))
    .map(({ name, email }) => ({
      to: { name, email },
      subject: heading,
      sender: company.name,
      heading,
      paragraphs: notices,
      footnote,
    }));
}
