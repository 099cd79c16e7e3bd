import { expect, test } from 'vitest';
import { holderMeant, taxKeyOf } from './tax-number';

test('tax numbers are compared by their letters and digits, and one with no digit identifies nobody', () => {
  for (const spelling of ['BE0123.456.749', 'be 0123 456 749', 'BE-0123/456–749', 'ＢＥ０123456749'])
    expect(taxKeyOf(spelling)).toBe('be0123456749');
  expect(['BE123456749', 'NL0123456749', 'ИНН ٧'].map(taxKeyOf)).toEqual(['be123456749', 'nl0123456749', 'инн٧']);
  for (const placeholder of ['', 'Exempt', 'TBC', 'n/a', '—']) expect(taxKeyOf(placeholder)).toBeNull();
});

test('of suppliers that share a tax number, a row means one only where that is clear', () => {
  const acme = { name: 'Acme', taxNumber: 'BE1.2', active: true };
  const branch = { name: 'Acme Ghent', taxNumber: 'BE12', active: true };
  const namesake = { ...branch, name: 'ACME' };
  const retired = { ...branch, active: false };
  const meant = (name, taxNumber, ...holders) => holderMeant({ name, taxNumber }, holders);

  expect(meant('Renamed', 'BE12', retired)).toBe(retired);
  expect(meant('acme', 'BE12', branch, acme)).toBe(acme);
  expect(meant('Renamed', 'BE12', acme, branch)).toBeUndefined();
  expect(meant('Acme', 'BE12', acme, namesake)).toBe(namesake);
  expect(meant('Acme', 'BE-12', acme, namesake)).toBeUndefined();
  expect(meant('Acme Ghent', 'BE1.2', acme, retired)).toBe(retired);
  expect(meant('Renamed', 'BE12', retired, acme)).toBe(acme);
});
