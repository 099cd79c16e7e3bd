import type { ReminderLine, ReminderSection } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Translator } from '../../platform/messages';

const WAITING = 'requests?waiting=true';
const MOST_IN_SUBJECT = 3;

/** The screen of the app that has each topic's whole list. */
const FULL_LISTS: Record<Exclude<ReminderSection['topic'], 'incoming' | 'proposal' | 'bank_file'>, string> = {
  renewal: '',
  account: 'bank-accounts',
  expiring: 'requests?status=pending',
  decision: WAITING,
  unordered: `${WAITING}&stage=delivery`,
  problem: `${WAITING}&stage=delivery`,
  unsent: 'requests?status=approved',
  unconfirmed: `${WAITING}&stage=delivery`,
  delivery: `${WAITING}&stage=delivery`,
  invoice: `${WAITING}&stage=finance`,
  discount: `${WAITING}&stage=finance`,
  debit: `${WAITING}&stage=finance`,
  hold: `${WAITING}&stage=finance`,
  step: WAITING,
  new_work: WAITING,
  news: 'notifications',
  stalled: 'requests?status=pending',
};

function subjectOf(t: Translator, sections: ReminderSection[]): string {
  const counts = sections
    .slice(0, MOST_IN_SUBJECT)
    .map(({ topic, lines, more }) => t(`dailyMail.count.${topic}`, { count: lines.length + more }));
  return t(sections.length > MOST_IN_SUBJECT ? 'dailyMail.subjectWithMore' : 'dailyMail.subject', { counts });
}

export function dailyMail({ person, company }: Caller, sections: ReminderSection[], publicUrl: string): Mail {
  const t = translatorFor(person, company);
  const app = `${publicUrl}/app/`;
  const incoming = `${publicUrl}/console/incoming-invoices`;
  const proposal = `${publicUrl}/console/suppliers`;
  const bankFiles = `${publicUrl}/console/bank`;
  function listed({ topic, lines, more }: ReminderSection) {
    const inConsole = topic === 'incoming' || topic === 'proposal' || topic === 'bank_file';
    const fullList = inConsole ? { incoming, proposal, bank_file: bankFiles }[topic] : app + FULL_LISTS[topic];
    function urlOf({ requestId, incomingId, bankFileId, path }: ReminderLine): string {
      if (path) return `${publicUrl}/${path}`;
      if (incomingId) return `${incoming}/${incomingId}`;
      if (bankFileId) return `${bankFiles}/files/${bankFileId}`;
      if (requestId) return `${app}requests/${requestId}`;
      return inConsole ? fullList : app;
    }
    const items = lines.map((line) => ({
      label: t(line.label),
      note: line.notes.flatMap((note) => t(note).split('\n')).join(' · '),
      url: urlOf(line),
    }));
    if (more > 0) items.push({ label: t('dailyMail.more', { more }), note: '', url: fullList });
    return { heading: t(`dailyMail.section.${topic}`), items };
  }

  return {
    to: { name: person.name, email: person.email },
    locale: t.locale,
    subject: subjectOf(t, sections),
    sender: company.name,
    heading: t('dailyMail.heading'),
    paragraphs: [t.day(company.today)],
    sections: sections.map(listed),
    link: { label: t('dailyMail.open'), url: app },
    footnote: t('dailyMail.footnote'),
  };
}
