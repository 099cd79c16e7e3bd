import { expect, test } from 'vitest';
import { button } from '../../../../../test/support/company';
import { APPROVE, outcome, startStory } from '../../../../../test/support/stories';

test('an amount equal to the limit passes, a cent more does not, and tax counts', async () => {
  const { admin, buyer, approver, hire, selected, approved } = await startStory();
  const newcomer = await hire('Nils New', ['final_approver']);
  const request = await selected({ offer: { amount: '5000.01', recoverableTax: '800' } });

  expect(await outcome(admin.requests.decide(request, APPROVE))).toBe('403 not_allowed');
  expect(await outcome(buyer.requests.decide(request, APPROVE))).toBe('403 not_allowed');
  expect(await outcome(approver.requests.decide(request, APPROVE))).toBe('403 above_limit');
  expect(button(await approver.requests.get(request.id), 'final_approve')).toMatchObject({
    enabled: false,
    code: 'above_limit',
    reason: 'Above your limit',
  });
  expect(await outcome(newcomer.requests.decide(await selected({ offer: { amount: '0.01' } }), APPROVE))).toBe(
    '403 above_limit',
  );

  expect(await approved({ offer: { amount: '5000' } })).toMatchObject({
    stage: 'delivery',
    status: 'approved',
    finance: { status: 'awaiting_invoice', approved: '5000.00', outstanding: '0.00' },
  });
});

test('another currency is converted at the company’s rate, which the decision keeps', async () => {
  const { admin, approver, selected } = await startStory();
  const request = await selected({ offer: { amount: '5842', currency: 'USD' } });
  expect(await outcome(approver.requests.decide(request, APPROVE))).toBe('422 no_exchange_rate');

  await admin.exchangeRates.set('USD', { rate: '1.1683' });
  expect(await outcome(approver.requests.decide(request, APPROVE))).toBe('403 above_limit');

  await admin.exchangeRates.set('USD', { rate: '1.1684' });
  await approver.requests.decide(request, APPROVE);
  await admin.exchangeRates.set('USD', { rate: '2' });
  await admin.users.update(approver.id, { approvalLimit: '1' });

  const { timeline, finance } = await approver.requests.get(request.id);
  expect(finance).toMatchObject({ currency: 'USD', approved: '5842.00' });
  expect(timeline.at(-1)).toMatchObject({
    kind: 'approved',
    amount: { amount: '5842.00', currency: 'USD' },
    authority: {
      rate: '1.1684',
      converted: { amount: '5000.00', currency: 'EUR' },
      limit: { amount: '5000.00', currency: 'EUR' },
    },
  });
});

test('a limit in a third currency needs both rates, and no limit needs none', async () => {
  const { admin, hire, selected } = await startStory();
  const tokyo = await hire('Taro Tokyo', ['final_approver'], { approvalLimit: '160000', currency: 'JPY' });
  const chief = await hire('Cleo Chief', ['final_approver'], { approvalLimit: null });
  const approve = async (person, amount, currency) =>
    outcome(person.requests.decide(await selected({ offer: { amount, currency } }), APPROVE));

  expect(await approve(chief, '999999999999.999', 'KWD')).toBe('ok');
  expect(await approve(tokyo, '160000', 'JPY')).toBe('ok');
  await admin.exchangeRates.set('KWD', { rate: '0.32' });
  expect(await approve(tokyo, '1', 'KWD')).toBe('422 no_exchange_rate');

  await admin.exchangeRates.set('JPY', { rate: '160' });
  expect(await approve(tokyo, '320', 'KWD')).toBe('ok');
  expect(await approve(tokyo, '320.001', 'KWD')).toBe('403 above_limit');
  expect(await approve(tokyo, '1000.01', 'EUR')).toBe('403 above_limit');
});
