import { holds, type Person } from '@countersign/core';
import type { Letter } from '../platform/mail/mailer';
import type { Standing } from './standing';

/** One letter for each other administrator and each person in finance, however many rates an import changed. */
export function controlLetters(notices: string[], actor: Person | null, company: Standing): Letter[] {
  if (notices.length === 0) return [];
  const heading =
    notices.length === 1 ? 'A spending control was changed' : `${notices.length} spending controls were changed`;
  const footnote = `Changed ${actor ? `by ${actor.name}` : 'on the server'}. Administrators and finance are told of such changes because they affect what can be approved and paid.`;
  return company.officers
    .filter((officer) => officer.id !== actor?.id && (holds(officer, 'admin') || holds(officer, 'finance')))
    .map(({ name, email }) => ({
      to: { name, email },
      subject: heading,
      sender: company.name,
      heading,
      paragraphs: notices,
      footnote,
    }));
}
