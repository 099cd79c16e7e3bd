import { formatAdvance, formatAmount, formatDay, type PurchaseOrder } from '@countersign/core';
import type { Mail } from '../../platform/mail/mailer';
import type { PdfFile } from '../documents/draw-pdf';

export function orderMail(order: PurchaseOrder, email: string, attachment: PdfFile): Mail {
  const { number, company, supplier, contact, quoteReference } = order;
  const advance = formatAdvance({ ...order.total, advancePercent: order.advancePercent });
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
