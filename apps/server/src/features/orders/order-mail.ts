import { advanceLabel } from '@countersign/core';
import type { Mail } from '../../platform/mail/mail-types';
import type { Translator } from '../../platform/messages';
import { changesOf } from './order-wording';
import type { OrderRevision } from './revisions';

interface Envelope extends Pick<Mail, 'replyTo' | 'attachment'> {
  email: string;
  /** Of the page on which the supplier answers, unless there is nothing left to confirm. */
  url: string | undefined;
}

export function orderMail(t: Translator, stored: OrderRevision, { email, url, replyTo, attachment }: Envelope): Mail {
  const { order } = stored;
  const { number, title, revision, company, supplier, quoteReference } = order;
  const advance = advanceLabel({ ...order.total, advancePercent: order.advancePercent });
  const changed = changesOf(t, stored);
  const about = { number, company: company.name };
  return {
    to: { name: supplier.name, email },
    locale: t.locale,
    replyTo,
    subject: changed ? t('orderMail.revised.subject', { ...about, revision }) : t('orderMail.subject', about),
    sender: company.name,
    heading: t(changed ? 'orderMail.revised.heading' : 'orderMail.heading', { number }),
    paragraphs: [
      ...(changed
        ? [
            t('orderMail.revised.attached', { title, revision }),
            t('orderMail.revised.changes', { heading: changed.heading }),
            ...changed.changes.map((text) => t('orderMail.listItem', { text })),
          ]
        : [t('orderMail.attached', { title })]),
      ...(quoteReference ? [t('orderMail.quotation', { reference: quoteReference })] : []),
      t('orderMail.total', { total: order.total }),
      ...(advance ? [t('orderMail.advance', { advance })] : []),
      t('orderMail.deliverBy', { deliverBy: order.deliverBy }),
      t(url ? 'orderMail.confirmByLink' : 'orderMail.confirm', { number }),
    ],
    link: url ? { label: t('orderMail.link'), url } : undefined,
    attachment,
    footnote: t('orderMail.footnote', { number }),
  };
}
