import {
  money,
  priceTimesQuantity,
  subtract,
  sum,
  toBig,
  toDecimal,
  type Day,
  type Decimal,
  type PostalAddress,
} from '@countersign/core';

export interface Party {
  name: string;
  taxNumber?: string;
  address?: PostalAddress;
}

interface Line {
  description: string;
  quantity: Decimal;
  unitPrice: Decimal;
  /** The invoice's, if left out. */
  taxRate?: Decimal;
  unit?: string;
  orderLine?: string;
  orderReference?: string;
}

/** A credit note's values are positive, as its file states them. */
export interface InvoiceValues {
  number?: string;
  creditNote?: boolean;
  issuedOn?: Day;
  dueDate?: Day;
  currency?: string;
  seller?: Party;
  buyer?: Party;
  orderReference?: string;
  lines?: Line[];
  taxRate?: Decimal;
  prepaid?: Decimal;
  earlierInvoices?: string[];
  iban?: string;
  paymentReference?: string;
  /** 58 is a transfer, 59 a direct debit and 48 a card. */
  paymentMeans?: string;
  discount?: { percent: Decimal; days: number };
  note?: string;
}

/** Fills in what is left out and works out the sums. With no values, it is 1,000.00 euros and 19% tax. */
export function completed({
  number = 'INV-1001',
  issuedOn = '2031-03-10',
  currency = 'EUR',
  seller = { name: 'Birch Supplies', taxNumber: 'DE123456789' },
  buyer = { name: 'Aldergate Works' },
  lines = [{ description: 'Bench vice', quantity: '4', unitPrice: '250.00' }],
  taxRate = '19',
  paymentMeans = '58',
  discount,
  ...others
}: InvoiceValues) {
  const categoryOf = (rate: Decimal) => (Number(rate) > 0 ? 'S' : 'Z');
  const sumOf = (amounts: Decimal[]) =>
    sum(
      amounts.map((amount) => money(amount, currency)),
      currency,
    );
  const priced = lines.map(({ taxRate: rate = taxRate, unit = 'H87', ...line }) => ({
    ...line,
    unit,
    rate,
    category: categoryOf(rate),
    net: toDecimal(priceTimesQuantity(line, currency)),
  }));
  const rates = [...new Set(priced.map(({ rate }) => rate))].map((rate) => {
    const net = sumOf(priced.filter((line) => line.rate === rate).map((line) => line.net));
    const tax = money(toBig(net).times(rate).div(100), currency);
    return { rate, category: categoryOf(rate), net: toDecimal(net), tax: toDecimal(tax) };
  });
  const total = sumOf(rates.flatMap(({ net, tax }) => [net, tax]));
  return {
    ...others,
    number,
    issuedOn,
    currency,
    seller,
    buyer,
    paymentMeans,
    rates,
    lines: priced,
    typeCode: others.creditNote ? '381' : '380',
    terms: discount && `#SKONTO#TAGE=${discount.days}#PROZENT=${Number(discount.percent).toFixed(2)}#\n`,
    net: toDecimal(sumOf(rates.map(({ net }) => net))),
    tax: toDecimal(sumOf(rates.map(({ tax }) => tax))),
    total: toDecimal(total),
    payable: toDecimal(subtract(total, money(others.prepaid ?? '0', currency))),
  };
}
