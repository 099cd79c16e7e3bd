import { expect, test } from 'vitest';
import { remittanceText, sepaAddress, sepaText } from './sepa-text';

test.each([
  ['Mu\u0308ller_Groß', 'Mueller-Gross'],
  ['R&D; <b>"x"</b>\u0007', 'R+D b x /b'],
  ['Παπαδόπουλος', 'Papadopoylos'],
  ['🙂 ___', ''],
])('%s is written as %s', (text, written) => expect(sepaText(text, 70)).toBe(written));

test('a reference is never empty, and never cuts an invoice’s number short', () => {
  expect(remittanceText(['###'], 'PR-1')).toBe('PR-1');
  expect(remittanceText(['A'.repeat(80), 'B'.repeat(80), 'C'], 'PR-1')).toBe(`${'A'.repeat(80)}, +2`);
});

test.each([
  ['Werk 2\nHafenstraße 5\nD-20457 Hamburg\nGermany', 'Hamburg', ['Werk 2, Hafenstrasse 5', 'D-20457 Hamburg']],
  ['Damrak 1, 1012 LG Amsterdam', 'Amsterdam', ['Damrak 1', '1012 LG Amsterdam']],
  ['12 Main Street\nCork', 'Cork', ['12 Main Street', 'Cork']],
])('the town of %j is %s', (address, town, lines) => expect(sepaAddress(address)).toEqual({ town, lines }));
