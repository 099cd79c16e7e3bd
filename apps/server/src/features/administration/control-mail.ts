import { holds, type Person } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor } from '../../platform/messages';

/** One mail for each other administrator and each person in finance, however many rates an import changed. */
export function controlMails(changes: Message[], actor: Person | null, company: CompanySnapshot): Mail[] {
  if (changes.length === 0) return [];
  return company.roleHolders
    .filter((holder) => holder.id !== actor?.id && (holds(holder, 'admin') || holds(holder, 'finance')))
    .map((holder) => {
      const t = translatorFor(holder, company);
      const heading = t('controlMail.heading', { count: changes.length });
      return {
        to: { name: holder.name, email: holder.email },
        locale: t.locale,
        subject: heading,
        sender: company.name,
        heading,
        paragraphs: changes.map((change) => t(change)),
        footnote: actor ? t('controlMail.changedBy', { name: actor.name }) : t('controlMail.changedOnServer'),
      };
    });
}
