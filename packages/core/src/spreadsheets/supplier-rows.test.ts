import { expect, test } from 'vitest';
import { read } from '../../../../test/support/sheet-reading';

test.each([
  'Name|Street|Postcode|Town|Country|Payment days',
  'Vendor|Street Address|ZIP|City|Country|Terms',
  'Name|Address|Post Code|City|Country/Region Code|Payment terms (days)',
  'Name|POAddressLine1|POPostalCode|POCity|POCountry|Credit days',
  'Lieferant|Straße, Nr.|PLZ|Ort|Land|Zahlungsziel',
  'Fournisseur|Adresse|Code postal|Ville|Pays|Délai de paiement',
])('%s are a supplier’s address and payment days', (header) => {
  expect(read('suppliers', [header, 'Total|Birkenweg 4|01067|Dresden|DE|30']).values).toEqual([
    { name: 'Total', street: 'Birkenweg 4', postcode: '01067', town: 'Dresden', country: 'DE', paymentDays: '30' },
  ]);
});

test.each([
  ['Strasse|Hausnummer', 'Birkenweg|4a', 'Birkenweg 4a'],
  ['House No.|Street', '12|High Street', '12 High Street'],
  ['Address 1|Address 2', 'Unit 4,|Mill Lane', 'Unit 4, Mill Lane'],
  ['Address 1|Address 2', '|Mill Lane', 'Mill Lane'],
  ['Address', 'Unit 4\r\nMill Lane', 'Unit 4, Mill Lane'],
])('%s give the street from %j', (header, cells, street) => {
  expect(read('suppliers', [`Name|${header}`, `Birch|${cells}`]).values).toEqual([{ name: 'Birch', street }]);
});

test('suppliers’ numbers are not taken for their names, unless the header or the person says so', () => {
  const rows = ['Kreditor|USt-IdNr.', '70001|DE1'];
  expect(read('suppliers', rows).problem.message).toContain('No column was found for “Name”');
  expect(read('suppliers', rows, { columns: { name: 'Kreditor' } }).values).toMatchObject([{ name: '70001' }]);
  expect(read('suppliers', ['Nom', '70001']).values).toEqual([{ name: '70001' }]);
  expect(read('suppliers', ['Kreditor', 'Birke KG']).values).toEqual([{ name: 'Birke KG' }]);
});

const readTerms = (cell) => read('suppliers', ['Name|Terms', ['Birch', cell]]);

test('payment terms are read where they name the days from the invoice’s date', () => {
  for (const cell of [
    30,
    '30.0',
    'Net 30',
    'NET30',
    'n/30',
    '30 days net',
    '30D',
    '30 Tage netto',
    '2/10 net 30',
    '2% 10, Net 30',
  ])
    expect(readTerms(cell).values, cell).toMatchObject([{ paymentDays: '30' }]);
  for (const cell of ['0', 'Due on receipt', 'sofort fällig'])
    expect(readTerms(cell).values, cell).toMatchObject([{ paymentDays: '0' }]);
  expect(readTerms('-').values).toMatchObject([{ paymentDays: null }]);
});

test('other terms are a problem, and are not guessed at', () => {
  for (const cell of ['30 days EOM', '30 jours fin de mois', '0001', '30/60', '14 Tage 2%', '1.5', '-5'])
    expect(readTerms(cell).problems, cell).toEqual([[2, 'Terms', expect.stringContaining('such as 30 or Net 30')]]);
  expect(readTerms('400').problems).toEqual([[2, 'Terms', 'Enter a whole number of days from 0 to 365']]);
});
