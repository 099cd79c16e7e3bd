import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { comment } from '../model/action-inputs';
import { RequestRow } from '../requests/schemas';
import { BatchItem, batchOf, BatchRefusal } from '../schemas/batches';
import { PageQuery, parameter } from '../schemas/common';
import * as field from '../schemas/fields';

const SCORES = fieldError('field.stars');
const score = z.int(SCORES).min(1, SCORES).max(5, SCORES);

export const EvaluationInput = z.object({
  quality: score,
  timeliness: score,
  price: score,
  communication: score,
  comment,
});
export type EvaluationInput = z.infer<typeof EvaluationInput>;

export const EvaluationsInput = EvaluationInput.extend({ requests: batchOf(BatchItem) });
export type EvaluationsInput = z.infer<typeof EvaluationsInput>;

export const EvaluationsResult = z.object({
  evaluated: z.array(z.object({ requestId: z.string() })),
  refused: z.array(BatchRefusal),
});
export type EvaluationsResult = z.infer<typeof EvaluationsResult>;

export const WaitingEvaluationQuery = PageQuery.extend({ supplierId: parameter(field.id()) });
export type WaitingEvaluationQuery = z.infer<typeof WaitingEvaluationQuery>;

export const DELIVERY_PROBLEMS = ['late', 'short', 'returned'] as const;

export const WaitingEvaluation = RequestRow.pick({
  id: true,
  number: true,
  title: true,
  total: true,
  version: true,
}).extend({
  problems: z.array(z.enum(DELIVERY_PROBLEMS)),
});
export type WaitingEvaluation = z.infer<typeof WaitingEvaluation>;

export const EvaluationView = z.object({
  id: z.string(),
  requestId: z.string(),
  supplierId: z.string(),
  quality: z.number(),
  timeliness: z.number(),
  price: z.number(),
  communication: z.number(),
  average: z.string(),
  comment: z.string().nullable(),
  evaluatorId: z.string(),
});
export type EvaluationView = z.infer<typeof EvaluationView>;
