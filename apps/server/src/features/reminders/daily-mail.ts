import { formatDay, formatNumber, type ReminderSection } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Mail } from '../../platform/mail/mailer';
import { t } from '../../platform/messages';

const WAITING = 'requests?waiting=true';
const MOST_IN_SUBJECT = 3;

/** `all` is the screen of the app that has the whole list. */
const TOPICS: Record<ReminderSection['topic'], { heading: string; one: string; many: string; all: string }> = {
  expiring: {
    heading: 'Offers about to expire',
    one: 'offer expiring',
    many: 'offers expiring',
    all: 'requests?status=pending',
  },
  decision: { heading: 'Waiting for your decision', one: 'decision', many: 'decisions', all: WAITING },
  unordered: {
    heading: 'Not ordered yet',
    one: 'order to place',
    many: 'orders to place',
    all: `${WAITING}&stage=delivery`,
  },
  delivery: {
    heading: 'Deliveries due or late',
    one: 'delivery due',
    many: 'deliveries due',
    all: `${WAITING}&stage=delivery`,
  },
  invoice: {
    heading: 'Invoices falling due',
    one: 'payment due',
    many: 'payments due',
    all: `${WAITING}&stage=finance`,
  },
  step: { heading: 'Still waiting for you', one: 'open task', many: 'open tasks', all: WAITING },
  new_work: { heading: 'New for you to do', one: 'new task', many: 'new tasks', all: WAITING },
  news: { heading: 'Since your last mail', one: 'update', many: 'updates', all: 'notifications' },
  stalled: {
    heading: 'Stalled with others',
    one: 'stalled decision',
    many: 'stalled decisions',
    all: 'requests?status=pending',
  },
};

function counted({ topic, lines, more }: ReminderSection): string {
  const count = lines.length + more;
  return `${formatNumber(String(count))} ${TOPICS[topic][count === 1 ? 'one' : 'many']}`;
}

export function dailyMail({ person, company }: Caller, sections: ReminderSection[], publicUrl: string): Mail {
  const app = `${publicUrl}/app/`;
  function listed({ topic, lines, more }: ReminderSection) {
    const { heading, all } = TOPICS[topic];
    const items = lines.map(({ requestId, label, notes }) => ({
      label: t(label),
      note: notes.flatMap((note) => t(note).split('\n')).join(' · '),
      url: requestId ? `${app}requests/${requestId}` : app,
    }));
    if (more > 0) items.push({ label: `and ${formatNumber(String(more))} more`, note: '', url: app + all });
    return { heading, items };
  }

  return {
    to: { name: person.name, email: person.email },
    subject: `Today: ${sections.slice(0, MOST_IN_SUBJECT).map(counted).join(', ')}${sections.length > MOST_IN_SUBJECT ? ' and more' : ''}`,
    sender: company.name,
    heading: 'Your daily summary',
    paragraphs: [formatDay(company.today)],
    sections: sections.map(listed),
    link: { label: 'Open Countersign', url: app },
    footnote: 'You get this mail once a working day, and only when there is something to tell.',
  };
}
