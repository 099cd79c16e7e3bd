import { advanceLabel, formatAmount, formatDay, type PurchaseOrder } from '@countersign/core';
import type { Mail } from '../../platform/mail/mailer';
import { t } from '../../platform/messages';
import type { PdfFile } from '../documents/pdf-jobs';

export function orderMail(order: PurchaseOrder, email: string, attachment: PdfFile): Mail {
  const { number, company, supplier, contact, quoteReference } = order;
  const advanceTerms = advanceLabel({ ...order.total, advancePercent: order.advancePercent });
  const advance = advanceTerms && t(advanceTerms);
  return {
    to: { name: supplier.name, email },
    replyTo: contact,
    subject: `Purchase order ${number} from ${company.name}`,
    sender: company.name,
    heading: `Purchase order ${number}`,
    paragraphs: [
      `Our order for “${order.title}” is attached.`,
      ...(quoteReference ? [`Your quotation: ${quoteReference}`] : []),
      `Agreed total: ${formatAmount(order.total)}, tax and freight included`,
      ...(advance ? [`Advance: ${advance}`] : []),
      `Deliver by: ${formatDay(order.deliverBy)}`,
      `Please reply to confirm, and quote ${number} on your delivery notes and invoices.`,
    ],
    attachment,
    footnote: `This replaces any earlier copy of ${number}. It is one order, however often you receive it.`,
  };
}
