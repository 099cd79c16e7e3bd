import { advanceLabel, type PurchaseOrder } from '@countersign/core';
import type { Mail } from '../../platform/mail/mailer';
import { t } from '../../platform/messages';
import type { PdfFile } from '../documents/pdf-jobs';

export function orderMail(order: PurchaseOrder, email: string, attachment: PdfFile): Mail {
  const { number, company, supplier, contact, quoteReference } = order;
  const advance = advanceLabel({ ...order.total, advancePercent: order.advancePercent });
  return {
    to: { name: supplier.name, email },
    replyTo: contact,
    subject: t('orderMail.subject', { number, company: company.name }),
    sender: company.name,
    heading: t('orderMail.heading', { number }),
    paragraphs: [
      t('orderMail.attached', { title: order.title }),
      ...(quoteReference ? [t('orderMail.quotation', { reference: quoteReference })] : []),
      t('orderMail.total', { total: order.total }),
      ...(advance ? [t('orderMail.advance', { advance })] : []),
      t('orderMail.deliverBy', { deliverBy: order.deliverBy }),
      t('orderMail.confirm', { number }),
    ],
    attachment,
    footnote: t('orderMail.footnote', { number }),
  };
}
