import { expect, test } from 'vitest';
import { caseless, fold, referenceKey } from './text-matching';

test.each([
  ['Café CRÈME', 'cafe creme'],
  ['Cafe\u0301', 'CAFÉ'],
  ['Maßband', 'MASSBAND'],
  ['IŞIK İÇİN', 'ışık icin'],
  ['Łódź', 'lodz'],
  ['Smørrebrød', 'smorrebrod'],
  ['Đường Việt', 'duong viet'],
  ['Ħobż', 'hobz'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδός'],
  ['Ёлка', 'ЕЛКА'],
  ['أَحْمَد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['ﾌﾟﾘﾝﾀｰ', 'プリンター'],
  ['사무용 의자', '의자'],
  ['Ａ４\u00a0 paper', 'a4 paper'],
])('%s is found by %s', (text, search) => {
  expect(fold(text)).toContain(fold(search));
});

test('folding keeps letters, digits and signs', () => {
  expect(fold('50%_Öl Ж 椅子')).toBe('50%_ol ж 椅子');
  expect(['Bench Vices', 'Bench  Vices', 'Bench\tVices'].map(fold)).toEqual(Array(3).fill('bench vices'));
});

test('codes match without case, but accents count', () => {
  expect(caseless('BÜRO')).toBe(caseless('bu\u0308ro'));
  expect(caseless('AUSSENDIENST')).toBe(caseless('Außendienst'));
  expect(caseless('ΠΩΛΗΣΕΙΣ')).toBe(caseless('πωλησεις'));
  expect(caseless('BİLGİ İŞLEM')).toBe(caseless('Bilgi işlem'));
  expect(caseless('SATIŞ')).toBe(caseless('Satış'));
  expect(caseless('Büro')).not.toBe(caseless('Buro'));
});

test('invoice numbers match without case or spaces, but punctuation counts', () => {
  expect(referenceKey('inv 20\u00a017')).toBe(referenceKey('INV2017'));
  expect(referenceKey('1-23')).not.toBe(referenceKey('12-3'));
});
