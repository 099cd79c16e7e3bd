import type { EvaluationInput } from '../../schemas/request-inputs';
import { supplierOf } from '../comparison';
import { selectedOffer, type Evaluation } from '../purchase';
import { averageTenths, tenthsToDecimal } from '../scores';
import { step, type Effect } from '../situation';

export const evaluate: Effect<EvaluationInput> = ({ purchase, actor, facts }, input) => {
  const supplier = supplierOf(selectedOffer(purchase), facts);
  const { quality, timeliness, price, communication, comment = null } = input;
  const evaluation: Evaluation = {
    id: facts.newId(),
    supplierId: supplier.id,
    quality,
    timeliness,
    price,
    communication,
    averageTenths: averageTenths(input),
    comment,
    evaluatorId: actor.id,
  };
  return step(
    { kind: 'evaluated', subject: supplier.name, average: tenthsToDecimal(evaluation.averageTenths), comment },
    { evaluation, stage: 'done', status: 'closed' },
  );
};
