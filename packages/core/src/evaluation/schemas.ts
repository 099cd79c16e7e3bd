import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { comment } from '../model/action-inputs';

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
