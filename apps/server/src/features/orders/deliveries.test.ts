import { expect, test } from 'vitest';
import { BECAUSE, buttonsFor, listed, outcome, startStory } from '../../../../../test/support/stories';

/** A delivery of so many vices and jaws, of the 3 and 5 that were ordered. */
const arrival = ({ lines }, status, quantities, fields = {}) => ({
  deliveredOn: '2031-03-10',
  noteNumber: 'DN-1',
  status,
  lines: quantities.map((receivedQty, index) => ({ lineId: lines[index].id, receivedQty })),
  ...fields,
});
const outstanding = ({ lines }) => lines.map(({ outstandingQty }) => outstandingQty);

test('a partial delivery keeps the stage, and a complete one moves it to finance', async () => {
  const { requester, head, approver, finance, admin, selected, approved, deliver } = await startStory();
  expect(await outcome(deliver(await selected()))).toBe('422 wrong_stage');

  let request = await approved();
  const part = arrival(request, 'partial', ['1', '2.5']);
  for (const person of [head, approver, finance, admin]) {
    expect(await outcome(person.requests.recordDelivery(request, part))).toBe('403 not_allowed');
  }

  request = await requester.requests.recordDelivery(request, part);
  expect(request).toMatchObject({ stage: 'delivery', deliveries: [{ ...part, recordedBy: requester.id }] });
  expect(outstanding(request)).toEqual(['2', '2.5']);

  request = await deliver(request);
  expect(request).toMatchObject({ stage: 'finance', status: 'approved', finance: { received: '1000.00' } });
  expect(outstanding(request)).toEqual(['0', '0']);
  expect(await outcome(deliver(request))).toBe('422 wrong_stage');
});

test('a delivery names its own lines and a day that has come, and explains a surplus or a shortfall', async () => {
  const { day, approved, deliver } = await startStory();
  let request = await approved();
  const receive = (...delivery) => deliver(request, arrival(request, ...delivery));
  const [line] = arrival(request, 'partial', ['1']).lines;

  expect(await outcome(deliver(request, { deliveredOn: day(1) }))).toBe('422 invalid deliveredOn');
  expect(await outcome(deliver(request, arrival(await approved(), 'partial', ['1'])))).toBe(
    '422 invalid lines.0.lineId',
  );
  expect(await outcome(deliver(request, { lines: [line, line] }))).toBe('422 invalid lines.1.lineId');
  expect(await outcome(receive('partial', ['-1']))).toBe('422 invalid lines.0.receivedQty');
  expect(await outcome(receive('partial', ['0.0', 0]))).toBe('422 invalid lines');
  expect(await outcome(receive('complete', ['3']))).toBe('422 comment_required comment');

  request = await receive('partial', ['2']);
  expect(await outcome(receive('partial', ['2']))).toBe('422 comment_required comment');
  request = await receive('partial', ['2'], BECAUSE);
  expect(await receive('complete', ['0', '5'])).toMatchObject({
    stage: 'finance',
    lines: [{ receivedQty: '4', outstandingQty: '0' }, { receivedQty: '5' }],
    finance: { received: '1000.00' },
  });
});

test('a wrong delivery is voided with a reason and entered again, also at a later stage', async () => {
  const { requester, buyer, finance, approved, deliver } = await startStory();
  let request = await approved();
  request = await deliver(request, arrival(request, 'partial', ['3', '1']));
  const { id } = request.deliveries[0];

  expect(await outcome(finance.requests.voidDelivery(request, id, BECAUSE))).toBe('403 not_allowed');
  expect(await outcome(buyer.requests.voidDelivery(request, id, {}))).toBe('422 comment_required comment');
  request = await requester.requests.voidDelivery(request, id, BECAUSE);
  expect(request.deliveries).toMatchObject([{ voided: true, actions: [] }]);
  expect(outstanding(request)).toEqual(['3', '5']);
  expect(await outcome(buyer.requests.voidDelivery(request, id, BECAUSE))).toBe('422 already_voided');

  request = await deliver(request);
  request = await buyer.requests.voidDelivery(request, request.deliveries[1].id, BECAUSE);
  expect([request.stage, await listed(requester, { waiting: true })]).toEqual(['finance', [request.id]]);
  request = await deliver(request);
  expect([request.stage, await listed(requester, { waiting: true })]).toEqual(['finance', []]);
});

test('a supplier that never delivers is a complete delivery of nothing, which finance closes', async () => {
  const { finance, approved, deliver } = await startStory();
  const request = await deliver(await approved(), { lines: [], comment: 'They went out of business' });

  expect(request).toMatchObject({ stage: 'finance', finance: { received: '0.00' } });
  expect(await buttonsFor(finance, request)).toEqual(['record_invoice', 'record_payment: no_invoice', 'close_finance']);
  expect(await finance.requests.closeFinance(request, BECAUSE)).toMatchObject({ stage: 'evaluation' });
});
