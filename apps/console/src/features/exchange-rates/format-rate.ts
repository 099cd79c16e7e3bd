import { rateBetween, type Decimal } from '@countersign/core';

const asTyped = new Intl.NumberFormat(undefined, { maximumFractionDigits: 12 });
const rounded = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 6 });

/** "1 EUR = 1.25 USD" and "1 USD = 0.8 EUR". */
export function formatRate(companyCurrency: string, { currency, rate }: { currency: string; rate: Decimal }) {
  const inverseRate = rateBetween(currency, companyCurrency, { [companyCurrency]: '1', [currency]: rate });
  return {
    direct: `1 ${companyCurrency} = ${asTyped.format(Number(rate))} ${currency}`,
    inverse: `1 ${currency} = ${rounded.format(Number(inverseRate))} ${companyCurrency}`,
  };
}
