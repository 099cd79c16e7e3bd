import { expect, test } from 'vitest';
import { issueText } from '../../../../test/support/english';
import { email, notNegative } from './fields';

test.each(['bea@example.com', "o'neil+orders@mail.example.co.uk", 'bea@corp.internal', 'bea@xn--80a1acny.xn--p1ai'])(
  '%s is an e-mail address',
  (address) => expect(email.parse(address)).toBe(address),
);

test.each(['bea@n', 'bea.buyer@example', 'bea@example.', 'bea@example,com', 'bea'])('%s is none', (address) =>
  expect(email.safeParse(address).error?.issues.map(issueText)).toEqual(['This is not an e-mail address']),
);

test('an empty number is refused, with or without a message for it', () => {
  expect(notNegative('Enter a quantity').safeParse(' ').error?.issues).toMatchObject([{ message: 'Enter a quantity' }]);
  expect(notNegative('').safeParse('').success).toBe(false);
});
