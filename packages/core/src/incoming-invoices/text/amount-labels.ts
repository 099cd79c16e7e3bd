import { anyOf, containing, CREDIT_NOTE, exactly } from './labels';

/**
 * A `gross` label says that tax is included, or names the whole invoice. A plain `total` could be any sum,
 * and a `vague` one has other words too.
 */
export type AmountKind = 'gross' | 'total' | 'vague' | 'payable' | 'paid' | 'net' | 'tax';

const TAX = anyOf(
  'vat, (sales)? tax(es)?, [csi]? gst, hst, (ges|gesetzl|gesetzlicher?)? (mwst|ust|(mehrwert|umsatz)? steuern?), tva, tps, tvq, iva, igv, igic, itbis, impuestos?, btw',
);
const SUM = anyOf('totals?, gesamt, summe, totaal');
const AMOUNT = anyOf(
  'amount, value, price, cost, charges?, sum, betrag, preis, wert, montant, prix, somme, importe, monto, valor, precio, bedrag, prijs',
);
const WORD = anyOf(SUM, AMOUNT);
const THE_INVOICE = anyOf(
  '(of|for)? (this|the)? invoice, bill, rechnungs?, (de la|de|nouvelle)? factur(ee?|a|ado), factuur, (current|new) charges',
  `(de l)? ${CREDIT_NOTE} s?`,
);
const WORDS = `${anyOf(WORD, THE_INVOICE)}{0,3}`;
const WITH_TAX = anyOf(
  `(including|inclusive of|inclusief|incl?|with|after|inklusive|inkl|mit|avec|con|met) ${TAX}, ${TAX} (included|incluidos?|incl|inc|comprise|incluses?), incl, ttc, tvac, gross, brutto`,
);
const TO_PAY = anyOf(
  '(due)? payable, due (now)?, to pay, to be paid, owing, outstanding, balance (due)?, please pay, payment due, residual',
  '(noch)? zu (be)? zahlen(der)?, zahl(ungs)? betrag, (falliger|offener|ausstehender|rest|uberweisungs) betrag, (verbleibender?)? rest (forderung|betrag)',
  '(net|reste|solde)? a (payer|regler), (restant|solde|montant|total) du',
  'a (pagar|abonar|ingresar), pagar, saldo (adeudado|pendiente), pendiente',
  '(nog)? te (betalen|voldoen), openstaand',
);

const KINDS: [AmountKind, RegExp][] = [
  ['payable', exactly(`${WORDS} ${WITH_TAX}? ${TO_PAY} ${WORDS} ${WITH_TAX}? (on|by)?`)],
  [
    'gross',
    exactly(
      `${WORDS} ${WITH_TAX} ${WORDS}`,
      `${WORD}{1,2} ${THE_INVOICE} ${WORD}?, ${THE_INVOICE} (end)? ${WORD}{1,2}`,
      `(grand|final|end|eind) ${WORD}{1,2} ${WITH_TAX}?, total (general|final) ${WITH_TAX}?, gesamt (betrag|summe)`,
    ),
  ],
  ['total', exactly(`(order|ins)? ${AMOUNT}? ${SUM}{1,2} ${AMOUNT}?`)],
  [
    'paid',
    exactly(
      `(less)? ${WORDS} (already|bereits|deja|ya|reeds|al)? (paid|prepaid|received|[bg]ezahlt|paye|regle|pagado|betaald|voldaan) (to date)? ${WORDS}`,
      '(less)? (payments? (made|received)|payments|deposit), acomptes? (verses?)?, anticipo, aanbetaling',
      `(abzuglich|abzgl|summe)? ((geleistete|erhaltene)r? (an|abschlags)?|an|abschlags) zahlung(en)? ${WITH_TAX}?`,
    ),
  ],
  [
    'net',
    containing(
      `^(sub|sous|zwischen) ${SUM}, ^${WORDS} (net|netto|neto|ht|htva) ${WORDS}$, ^${WORDS} (b|base) imponible, ^total parcial, ^taxable ${AMOUNT}, ^untaxed`,
      `^${WORDS} (excluding|exclusief|excl?|ex|before|without|exkl|ohne|hors|sin|zonder) ${TAX}`,
    ),
  ],
  [
    'tax',
    exactly(
      `(plus|zzgl|zuzuglich|enthaltene|davon|dont|cuota|waarvan)? ${WORDS} (de la|de)? ${TAX}{1,2} ${WORDS} (at|of|von|a|al|on|auf|aus|sur|sobre|over){0,2}`,
    ),
  ],
  ['vague', containing(SUM, 'amount, betrag, montant, somme, importe, bedrag')],
];

/** The currency is no part of a label, so `Total in EUR` arrives as `totalin`. */
export const amountKindOf = (key: string): AmountKind | undefined =>
  KINDS.find(([, label]) => label.test(key) || label.test(key.replace(/[ie]n$/, '')))?.[0];
