import { taxKeyOf } from '../../tax-number';
import { phrases } from './labels';

/** European VAT numbers, without their spaces and points. */
const VAT_NUMBER = new RegExp(
  `^(?:${[
    String.raw`atu\d{8}|be[01]?\d{9}|che\d{9}|cy\d{8}[a-z]|es[a-z\d]\d{7}[a-z\d]|fr[a-z\d]{2}\d{9}`,
    String.raw`ie\d[a-z\d]\d{5}[a-z]{1,2}|nl\d{9}b\d\d|(?:dk|fi|hu|lu|mt|si)\d{8}|(?:de|ee|el|eu|gb|lt|no|pt|xi)\d{9}`,
    String.raw`(?:bg|cz|ro)\d{8,10}|(?:pl|sk)\d{10}|(?:hr|it|lv)\d{11}|(?:lt|se)\d{12}`,
  ].join('|')})$`,
);
const VAT_START = /\b(?=([a-z]{2}[ -]?[a-z]{0,2}[ -]?\d(?:[ .-]?[a-z\d]){6,14}))/g;
const LABEL = phrases(
  'vat, tax (id|number|no), [te]in, abn, gst(in)?',
  'ust.{0,2}id(ent)?(.?nr)?, uid, steuer.?(nummer|nr), st.{0,2}nr, mwst',
  'tva, sire[nt], ice, [cn].?i.?f, cuit, rfc, ru[ct], nit, btw, ondernemingsnummer',
);
const LABELLED = new RegExp(
  String.raw`${LABEL.source}(?:\W{1,3}(?:reg|registration|number|nummer|no|nr|id|cliente?)\b){0,2}\W{1,5}(?<number>(?:[a-z]{1,4}-?)?\d(?:[a-z\d]|[./-](?=[a-z\d])| (?=\d)){6,20})(?![a-z\d]|,\d)`,
  'g',
);

/** Other words can follow a VAT number. More digits cannot, or it would be the start of an IBAN. */
function vatNumberAtStartOf(text: string): string[] {
  const spellings = Array.from(text.matchAll(/[a-z\d]\b(?![ .-]\d)/g), ({ index }) => text.slice(0, index + 1));
  return spellings.filter((spelling) => VAT_NUMBER.test(taxKeyOf(spelling) ?? ''));
}

/** All that look like one, in capitals and without punctuation. The buyer's is among them. */
export function taxNumbersIn(lines: readonly string[]): string[] {
  const found = lines.flatMap((row) => [
    ...Array.from(row.matchAll(VAT_START)).flatMap(([, text = '']) => vatNumberAtStartOf(text)),
    ...Array.from(row.matchAll(LABELLED), ({ groups }) => groups?.number ?? '').filter(
      (text) => !/^[\d ]+\.\d+$/.test(text),
    ),
  ]);
  return [...new Set(found.flatMap((text) => taxKeyOf(text)?.toUpperCase() ?? []))];
}
