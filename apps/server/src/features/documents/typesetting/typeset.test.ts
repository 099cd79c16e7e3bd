import { readFileSync } from 'node:fs';
import { NO_ADDRESS } from '@countersign/core';
import { expect, test } from 'vitest';
import { readPdf } from '../../../../../../test/support/documents';
import { SAMPLES } from '../../../../../../test/support/sample-files';
import { LOGO_IMAGE } from '../../../platform/paths';
import { orderDocument } from '../../orders/order-pdf';
import { isolated } from './direction';
import { typeset } from './typeset';

const [RIGHT_MARGIN, FOOTER] = [545, 35];

const ORDER = {
  number: 'PR-2031-0001',
  title: 'Vices',
  date: '2031-03-10',
  deliverBy: '2031-03-17',
  company: { name: 'Aldergate Works', address: '' },
  supplier: { name: 'Birch Supplies' },
  total: { amount: '1000.00', currency: 'EUR' },
};

function orderOf(descriptions, { logo, quantity = '3', ...fields } = {}) {
  const lines = descriptions.map((description) => ({ description, quantity, unit: 'pcs', unitPrice: null }));
  const supplier = { address: NO_ADDRESS, ...(fields.supplier ?? ORDER.supplier) };
  return readPdf(typeset({ content: orderDocument({ order: { ...ORDER, lines, ...fields, supplier } }, 0), logo }));
}

test('100 lines break between rows, under a repeated header, and nothing leaves the page', async () => {
  const fillings = ['a vice', 'hardened steel jaws '.repeat(24), 'W'.repeat(480), '.'.repeat(480), '鋼'.repeat(480)];
  const descriptions = Array.from({ length: 100 }, (_, n) => `from${n} ${fillings[n % 9] ?? 'a clamp'} to${n}`);
  const deliverTo = `${'a\n'.repeat(190)}Gate 2`;
  const { pages, text, places } = await orderOf(descriptions, { quantity: '123456789.123456', deliverTo });

  const numbers = (page, mark) => [...page.matchAll(new RegExp(`${mark}(\\d+)`, 'g'))].map(([, n]) => Number(n));
  expect(numbers(text, 'from')).toEqual([...descriptions.keys()]);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(numbers(page, 'to')).toEqual(numbers(page, 'from'));
    if (page.includes('from')) expect(page).toContain('No. Description Quantity Unit');
  }
  expect(pages.at(-1)).toMatch(/to99 123,456,789.123456 pcs Agreed total/);
  expect(text).toContain('Gate 2');
  expect(text.replaceAll(' ', '')).toContain(`from2${'W'.repeat(480)}to2`);
  expect((await places()).filter(({ right, bottom }) => right > RIGHT_MARGIN || bottom < FOOTER)).toEqual([]);
});

test('names in any script are drawn, and right-to-left ones leave their neighbours in place', async () => {
  const spelledOut = [
    'Łódź Ölçü Ɗanjuma Nguyễn Ελληνικά Привет Қазақ',
    'Հայաստան საქართველო ኢትዮጵያ ⵜⴰⵎⴰⵣⵉⵖⵜ ᏣᎳᎩ ᐃᓄᒃᑎᑐᑦ ᱥᱟᱱᱛᱟᱲᱤ',
    '北京贸易 臺灣 東京商事かぶカブ 髙﨑 𠮷田 한국상사 똠',
    '🔧 ✓ ⌀12 ≤ 5 → ★ ₹',
  ];
  // Here letters and glyphs do not pair up, and pdf.js ignores the ActualText that says how to read them.
  const shaped = [
    'شركة النور پژوهش ٹیکسٹائل ދިވެހި ܣܘܪܝܝܐ ߒߞߏ 𞤀𞤣𞤤𞤢𞤥',
    'क्षत्रिय বাংলা ਪੰਜਾਬੀ ગુજરાતી ଓଡ଼ିଆ தமிழ் తెలుగు ಕನ್ನಡ മലയാളം සිංහල ꯃꯤꯇꯩ',
    'Thị น้ำดื่ม ລາວ ខ្មែរ မြန်မာ བོད་ཡིག ᠮᠣᠩᠭᠣᠯ\t👍🏽 👨‍👩‍👧 🇩🇪',
  ];
  const { text, places, glyphs } = await orderOf([
    ...spelledOut,
    ...shaped,
    `${isolated('דנה 12')} for ${isolated('ورد')}`,
    'Pay \u202E1234',
  ]);
  for (const name of spelledOut) expect(text).toContain(name);

  const placed = await places();
  const { bottom } = placed.find((piece) => piece.text.includes('for'));
  const line = placed.filter((piece) => Math.abs(piece.bottom - bottom) < 3).sort((a, b) => a.right - b.right);
  expect(line.map((piece) => piece.text).join('')).toMatch(/12.*דנה.*for.*ورد/);
  expect(text).toContain('Pay 1234');

  expect((await glyphs()).filter(({ id }) => id === 0)).toEqual([]);
  expect(await (await orderOf(['\u{10FF00}'])).glyphs()).toContainEqual(expect.objectContaining({ id: 0 }));
});

test('each document has the logo that it was given, unless that is damaged', async () => {
  const widths = async (logo) => (await (await orderOf(['Vice'], { logo })).pictures()).map(({ width }) => width);
  const large = readFileSync(LOGO_IMAGE);
  expect(await widths(large)).toEqual([large.readUInt32BE(16)]);
  expect(await widths(SAMPLES.jpg)).toEqual([1]);
  expect(await widths(undefined)).toEqual([]);
  expect(await widths(large.subarray(0, 200))).toEqual([]);
});

test('long names and units stay whole, and a long address is cut at its punctuation', async () => {
  const [unit, name] = ['Verpackungseinheiten', 'Donaudampfschifffahrtsgesellschaft'];
  const description = 'Hochgeschwindigkeitspräzisionsfräsmaschine';
  const supplier = { name, email: 'auftragsbearbeitung.grosskunden@schifffahrtsgesellschaft.example' };
  const { text, places } = await orderOf([], {
    supplier,
    lines: [{ description, quantity: '3', unit, unitPrice: null }],
  });
  for (const word of [unit, name, description, 'grosskunden@', 'schifffahrtsgesellschaft.'])
    expect(text).toContain(word);
  expect((await places()).filter(({ right }) => right > RIGHT_MARGIN)).toEqual([]);
});

test('a revision that changes 100 priced lines lists them all, and keeps its sums with the last line', async () => {
  const revision = (number, quantity, unitPrice, amount) => ({
    ...ORDER,
    revision: number,
    revisedOn: ORDER.date,
    deliverTo: '',
    recoverableTax: null,
    company: { ...ORDER.company, taxNumber: '' },
    supplier: { ...ORDER.supplier, address: NO_ADDRESS, taxNumber: '' },
    lines: Array.from({ length: 100 }, (_, n) => ({
      description: `${'wide-necked flask '.repeat(n % 9)}no${n}`,
      quantity,
      unit: 'pcs',
      unitPrice,
    })),
    total: { amount, currency: 'CHF' },
  });
  const [replaced, order] = [revision(1, '1', '5', '500.00'), revision(2, '1000', '12345.678901', '1234567900.00')];
  const bytes = typeset({ content: orderDocument({ order, replaced }, 0) });
  const { pages, text, places } = await readPdf(bytes);

  expect(text.match(/Item \d+,/g)).toHaveLength(200);
  expect(pages.at(-1)).toMatch(/no99 .*Subtotal CHF 1,234,567,890.00 Freight and other charges CHF 10.00/);
  expect((await places()).filter(({ right }) => right > RIGHT_MARGIN)).toEqual([]);
});
