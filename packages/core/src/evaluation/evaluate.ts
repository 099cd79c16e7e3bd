import { actionResult, type Effect } from '../model/action-result';
import { selectedOffer, type Evaluation } from '../model/purchase';
import { supplierOf } from '../sourcing/compare-offers';
import type { EvaluationInput } from './schemas';
import { averageTenths, tenthsToDecimal } from './scores';

export const evaluate: Effect<EvaluationInput> = ({ purchase, actor, data }, input) => {
  const supplier = supplierOf(selectedOffer(purchase), data);
  const { quality, timeliness, price, communication, comment = null } = input;
  const evaluation: Evaluation = {
    id: data.newId(),
    supplierId: supplier.id,
    quality,
    timeliness,
    price,
    communication,
    averageTenths: averageTenths(input),
    comment,
    evaluatorId: actor.id,
  };
  return actionResult(
    { kind: 'evaluated', subject: supplier.name, average: tenthsToDecimal(evaluation.averageTenths), comment },
    { evaluation, stage: 'done', status: 'closed' },
  );
};
