import {
  ApprovalPreview,
  approvalPreview,
  ApprovalPreviewQuery,
  CategoryCorrection,
  checkAmount,
  money,
  ReviewInput,
} from '@countersign/core';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { actionRouter, onRequest, version, versionAndWarnings } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';

export function reviewRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);

  route('POST', '/reviews', ReviewInput.extend(versionAndWarnings), (input) => ({
    name: input.outcome === 'approved' ? 'approve_review' : 'refuse_review',
    input,
  }));
  route('POST', '/category', CategoryCorrection.extend(version), onRequest('correct_category'));

  app.get(
    '/approval-preview',
    { schema: { querystring: ApprovalPreviewQuery, response: { 200: ApprovalPreview } } },
    ({ caller: { person, company }, query }) => {
      const { costCentre = '', categoryId = null, amount = '0', currency = company.currency } = query;
      enforce(checkAmount('amount', amount, currency));
      return approvalPreview(person, { costCentre, categoryId, estimate: money(amount, currency) }, company);
    },
  );
}
