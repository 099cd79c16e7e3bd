// A pre-approved request and those that are made from it, run by core's rules alone. Requests go by their index.
import * as core from '@countersign/core';
import { ARON, BEA, companyData, JO, requestContent } from './approved-purchase';
import { t } from './english';

export function linkedStory(lines, company = {}) {
  const data = { ...companyData(), warnAbove: '100', ...company };
  data.suppliers = ['Alder', 'Birch', 'Cedar'].map((name) => ({ id: name, name, active: true, email: 'sales@test' }));
  const submission = { id: 'request', number: 'PR-0', content: requestContent(lines, data) };
  const requests = [{ purchase: core.submit(data, submission).purchase, timeline: [] }];

  function purchase(index) {
    const linked = requests
      .filter((_, other) => other !== index)
      .map((each) => ({
        ...each.purchase,
        total: core.totalOf(each.purchase),
        countsAs: core.countedAmount(each.purchase),
      }));
    return { ...requests[index].purchase, linked };
  }

  /** Gives `ok`, or the refusal's code. */
  function act(index, actor, name, input = { comment: 'As discussed' }, itemId = undefined) {
    const before = purchase(index);
    const change = core.perform({ purchase: before, actor, data }, { name, input, itemId, version: before.version });
    if (!change.ok) return change.code;
    requests[index] = { purchase: change.purchase, timeline: [...requests[index].timeline, change.event] };
    for (const created of change.created ?? []) requests.push({ ...created, timeline: [created.event] });
    return 'ok';
  }
  act(0, BEA, 'pre_approve');

  const linking = (index, count) => ({
    numbers: Array.from({ length: count }, (_, next) => `PR-${requests.length + next}`),
    timeline: requests[index].timeline,
  });
  const lineId = (index, line) => purchase(index).lines[line].id;
  const offerOf = (index, supplier) => purchase(index).offers.findLast(({ supplierId }) => supplierId === supplier);
  const detail = (index, actor = JO) =>
    core.requestDetail(
      { purchase: purchase(index), actor, data, t },
      { timeline: requests[index].timeline, budget: null, warnings: [] },
    );
  /** A price is a number, a pair of a price and a quantity, or null for a line that is left out. */
  const offer = (index, supplierId, amount, prices?, terms?) =>
    act(index, BEA, 'add_offer', {
      supplierId,
      amount,
      currency: 'EUR',
      leadTimeDays: 0,
      validUntil: data.today,
      lines: prices?.flatMap((price, line) => {
        const [unitPrice, quantity] = [price].flat().map(String);
        return price === null ? [] : { lineId: lineId(index, line), unitPrice, quantity };
      }),
      ...terms,
    });
  const select = (index, supplier) =>
    act(index, ARON, 'select_offer', { reason: 'Sooner' }, offerOf(index, supplier).id);

  return {
    data,
    purchase,
    act,
    detail,
    offer,
    offerOf,
    select,
    /** Adds an offer with only a total, and selects it. */
    selectAt(index, amount, terms?) {
      offer(index, 'Cedar', amount, undefined, terms);
      select(index, 'Cedar');
    },
    /** Each part is a list of line positions. */
    split: (index, ...parts) =>
      act(index, BEA, 'split', {
        parts: parts.map((part) => ({ lineIds: part.map((line) => lineId(index, line)) })),
        ...linking(index, parts.length),
      }),
    reorder: (index) => act(index, BEA, 'reorder', linking(index, 1)),
    approve: (index, approver) => act(index, approver, 'final_approve'),
    /** As in `Birch 400.00 received`. */
    offers: (index) =>
      detail(index).offers.map(({ supplierId, amount, status }) => `${supplierId} ${amount} ${status}`),
  };
}
