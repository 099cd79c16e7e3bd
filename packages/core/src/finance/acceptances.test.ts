import { expect, test } from 'vitest';
import { approvedPurchase, ARON, BEA, FAY, JO, MAX } from '../../../../test/support/approved-purchase';

function overrun(company) {
  const order = approvedPurchase(company);
  order.complete([10]);
  order.invoice('1000');
  order.invoice('500');
  return order;
}

test('whoever recorded an invoice cannot accept its overrun or loss, or release it early', () => {
  const order = approvedPurchase({ amount: '80', advancePercent: '100' });
  order.invoice('80', { by: MAX });
  order.pay('80');
  order.invoice('48920');
  expect(['accept_overrun', 'release_early'].map((name) => order.act(MAX, name))).toEqual(['own_entry', 'own_entry']);
  order.complete([]);
  expect(order.act(MAX, 'accept_loss')).toBe('own_entry');
});

test('nor can a deputy who borrows their authority', () => {
  const lent = { from: MAX, to: BEA, startsOn: '2031-01-01', endsOn: '2031-12-31', lendsAuthority: true };
  const order = overrun({ delegations: [lent] });
  order.invoice('1', { by: MAX });
  expect(order.act(BEA, 'accept_overrun')).toBe('own_entry');
});

test('with nobody else to sign, the request is stuck and says what an administrator can do', () => {
  const order = approvedPurchase({ amount: '80', roleHolders: [BEA, JO, MAX] });
  order.complete([10]);
  order.invoice('49000', { by: MAX });
  expect(order.detail().waitingFor).toMatchObject({
    people: [],
    stuck: expect.stringMatching(/Max recorded.*administrator/),
  });
});

test('when the absent signer’s deputy is the other signer, the remedy names a third person', () => {
  const away = { from: ARON, to: JO, startsOn: '2031-01-01', endsOn: '2031-12-31', lendsAuthority: true };
  const order = overrun({ secondApprovalAbove: '1000', roleHolders: [ARON, BEA, FAY, JO], delegations: [away] });
  expect(order.detail().waitingFor.stuck).toContain('lend Aron’s authority to a deputy who is not the other signer');
});

test.for([
  ['voided', (order) => order.voidInvoice(1)],
  ['credited in full', (order) => order.invoice('-500', { creditsInvoiceId: order.invoiceId(1) })],
  [
    'credited in two parts',
    (order) => ['-499', '-1'].map((part) => order.invoice(part, { creditsInvoiceId: order.invoiceId(1) })),
  ],
  ['credited without being named', (order) => order.invoice('-500')],
])('an acceptance ends when an invoice that it covered is %s', ([, undo]) => {
  const order = overrun();
  order.act(ARON, 'accept_overrun');
  undo(order);
  order.invoice('500');
  expect([order.pay('1'), order.tasks()]).toEqual(['payment_held', ['accept_overrun']]);
});

test('it outlasts a part credit, and the voiding of an invoice that came later', () => {
  const order = overrun();
  order.act(ARON, 'accept_overrun');
  order.invoice('200');
  order.act(ARON, 'accept_overrun');
  order.voidInvoice(2);
  order.invoice('-100', { creditsInvoiceId: order.invoiceId(1) });
  expect(order.finance().payable).toBe('1400.00');
});

test('a short delivery ends an acceptance and an early release for what is unpaid, and not for what paid for the goods', () => {
  const order = approvedPurchase();
  order.receive([5]);
  order.invoice('2000');
  order.act(ARON, 'accept_overrun');
  order.act(ARON, 'release_early');
  order.pay('1000');
  order.complete([]);
  expect([order.pay('1'), order.tasks()]).toEqual(['payment_held', ['accept_overrun']]);
  order.invoice('-1000');
  expect(order.tasks()).toEqual(['evaluate']);
});

test('correcting the number of a paid fee needs no new signature, but paying it again does', () => {
  const order = approvedPurchase();
  order.complete([]);
  order.invoice('300');
  order.act(ARON, 'accept_overrun');
  order.pay('300');
  order.voidInvoice(0);
  order.invoice('300');
  expect(order.tasks()).toEqual(['evaluate']);
  order.voidPayment(0);
  expect(order.pay('300')).toBe('payment_held');
});

test('each kind takes its own two signatures, for the same total', () => {
  const order = approvedPurchase({ secondApprovalAbove: '1000', roleHolders: [ARON, BEA, FAY, JO] });
  order.invoice('2000');
  order.act(ARON, 'accept_overrun');
  order.act(JO, 'release_early');
  expect([order.act(ARON, 'accept_overrun'), order.act(JO, 'release_early')]).toEqual([
    'already_signed',
    'already_signed',
  ]);
  order.act(JO, 'accept_overrun');
  expect([order.finance().payable, order.tasks()]).toEqual(['0.00', ['record_delivery', 'release_early']]);

  order.invoice('-1');
  order.invoice('1');
  order.act(ARON, 'release_early');
  expect(order.timeline.at(-1).kind).toBe('release_first_signed');
  order.act(JO, 'release_early');
  expect(order.finance().payable).toBe('2000.00');
});

test('voiding a payment tells whoever approved or, if they void it themselves, the other approvers', () => {
  const order = approvedPurchase({ roleHolders: [ARON, BEA, FAY, JO] });
  order.complete([10]);
  order.invoice('1000');
  order.pay('100');
  order.pay('100');
  order.voidPayment(0);
  expect(order.told()).toEqual(['Aron: A payment was voided']);
  order.voidPayment(1, { ...ARON, roles: ['final_approver', 'finance'] });
  expect(order.told()).toEqual(['Jo: A payment was voided']);
});
