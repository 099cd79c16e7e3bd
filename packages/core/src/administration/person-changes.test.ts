import { expect, test } from 'vitest';
import { money } from '../money/money';
import { checkPersonChange } from './person-changes';

const person = (id, role) => ({ id, roles: [role], active: true, approvalLimit: money('5000', 'EUR') });

test('an administrator cannot raise the limit that is lent to them', () => {
  const [borrower, colleague, lender] = [
    person('ada', 'admin'),
    person('abe', 'admin'),
    person('aron', 'final_approver'),
  ];
  const setLimit = (actor, limit, lendsAuthority) =>
    checkPersonChange({
      actorId: actor.id,
      before: lender,
      after: { ...lender, approvalLimit: money(limit, 'EUR') },
      roleHolders: [borrower, colleague, lender],
      rates: { EUR: '1' },
      delegations: [{ from: lender, to: borrower, lendsAuthority }],
    })?.code;

  expect(setLimit(borrower, '5000.01', true)).toBe('own_authority');
  expect(setLimit(borrower, '4999.99', true)).toBeUndefined();
  expect(setLimit(borrower, '5000.01', false)).toBeUndefined();
  expect(setLimit(colleague, '5000.01', true)).toBeUndefined();
});
