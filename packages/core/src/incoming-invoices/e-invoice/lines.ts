import type { ReadLine } from '../read-invoice';
import type { StatedCharge, StatedLine } from './stated-invoice';
import { decimalOf, nameOf, numberOf, proseOf, referenceOf, type Figures } from './values';

/** A price for three pieces may not divide evenly. */
const DIVIDED_DECIMALS = 10;

/**
 * CII lists sub-lines beside their parents, and only some of them add up to the total. A line's subtype says whether it
 * does. Where there is none, a parent's amount includes its sub-lines'.
 */
function billedLines(lines: StatedLine[]): StatedLine[] {
  const billedParents = new Set(lines.flatMap(({ id, subtype, net }) => (id && net && !subtype ? id : [])));
  return lines.filter(({ id, parentId, subtype, name, quantity, net }) => {
    if (subtype === 'DETAIL') return true;
    if (subtype === 'GROUP' || subtype === 'INFORMATION') return false;
    if (parentId && parentId !== id && billedParents.has(parentId)) return false;
    // ZUGFeRD 1 has lines that hold only a remark.
    return Boolean(name ?? quantity ?? net);
  });
}

function unitPriceOf({ price, pricePer, grossPricePer }: StatedLine) {
  const per = numberOf(pricePer ?? grossPricePer);
  return per?.gt(0) && !per.eq(1) ? numberOf(price)?.div(per).round(DIVIDED_DECIMALS) : numberOf(price);
}

export const chargesOf = (charges: StatedCharge[], { amount, deduction }: Figures) =>
  charges.map(({ isCharge, reason, net, taxRate }) => ({
    reason: proseOf(reason),
    net: isCharge === 'false' || isCharge === '0' ? deduction(net) : amount(net),
    taxRate: decimalOf(taxRate),
  }));

export function linesOf(lines: StatedLine[], figures: Figures): ReadLine[] {
  return billedLines(lines).map((line) => {
    const [description, ...details] = new Set([line.name, line.description, line.note].filter(Boolean));
    return {
      description: proseOf(description),
      details: proseOf(...details),
      itemNumber: nameOf(line.itemNumber),
      quantity: figures.quantity(line.quantity),
      unit: nameOf(line.unit),
      unitPrice: figures.price(unitPriceOf(line)),
      net: figures.amount(line.net),
      charges: chargesOf(line.charges, figures),
      taxRate: decimalOf(line.taxRate),
      orderLine: referenceOf(line.orderLine),
      orderReference: referenceOf(line.orderReference),
    };
  });
}
