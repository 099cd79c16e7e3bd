import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { fileIds, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { isCurrency } from '../money/currency';
import * as field from '../schemas/fields';
import { estimateFits } from './estimate';

export const LineInput = z.object({
  description: field.requiredLine(500, fieldError('request.describeItem')),
  quantity: field.fine(field.positive(fieldError('field.enterQuantity'))),
  unit: field.line(30).default(''),
  estUnitPrice: field.fine(field.notNegative(fieldError('field.enterPrice'))),
  link: field.link,
});
export type LineInput = z.infer<typeof LineInput>;

export const MAX_TITLE_LENGTH = 120;
const MAX_NOTICE_DAYS = 730;
const noticeRange = fieldError('request.noticeRange', { max: MAX_NOTICE_DAYS });

export const RequestInput = z
  .object({
    title: field.line(MAX_TITLE_LENGTH, fieldError('request.enterTitle')).min(3, fieldError('request.titleTooShort')),
    neededBy: field.day(),
    costCentre: field.requiredLine(60, fieldError('request.enterCostCentre')),
    categoryId: field.id(fieldError('request.chooseCategory')).nullish(),
    currency: field.currency,
    justification: field.paragraph(4000).default(''),
    lines: field
      .list(LineInput, MAX_LINES, { missing: fieldError('request.noLines'), tooMany: tooManyLines })
      .refine((lines) => lines.length > 0, fieldError('request.noLines')),
    suggestedSupplierId: field.id().nullish(),
    renewsOn: field.day().nullish().describe('For a contract: the day on which it renews.'),
    noticeDays: z.int(noticeRange).min(0, noticeRange).max(MAX_NOTICE_DAYS, noticeRange).nullish(),
    fileIds,
  })
  .refine(({ renewsOn, noticeDays }) => Boolean(renewsOn) || !noticeDays, {
    path: ['renewsOn'],
    error: fieldError('request.chooseRenewalDay'),
  })
  .refine(({ lines, currency }) => !isCurrency(currency) || estimateFits(lines, currency), {
    path: ['lines'],
    error: fieldError('request.totalTooLarge'),
  });
export type RequestInput = z.infer<typeof RequestInput>;
