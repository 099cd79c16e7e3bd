// Money in whole minor units, and rates in ten-thousandths, worked out with none of the product's code.

const DIGITS = { EUR: 2, USD: 2, JPY: 0, KWD: 3 };

export const RATES = { USD: [12_500, 11_684], JPY: [1_600_000, 1_000_000], KWD: [3200, 1000] };

export const written = (minor, currency) => (minor / 10 ** DIGITS[currency]).toFixed(DIGITS[currency]);

export const toMinor = (amount) => Number(amount.replace('.', ''));

export const inMinorUnits = (units, currency) => ({ minor: units * 10 ** DIGITS[currency], currency });

function halfUp(minor, numerator, denominator) {
  return Number((2n * BigInt(minor) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/** Undefined without a rate. */
export function converted({ minor, currency }, to, rates) {
  if (currency === to) return minor;
  if (!rates[currency] || !rates[to] || Number.isNaN(minor)) return undefined;
  return halfUp(minor, rates[to] * 10 ** DIGITS[to], rates[currency] * 10 ** DIGITS[currency]);
}

/** Offers and limits come from the same few sizes, so that they often meet exactly or miss by one. */
export function randomAmount(dice) {
  return {
    minor: dice.pick([100_000, 125_000, 160_000, 320_000]) + dice.pick([0, 0, 1]),
    currency: dice.pick(['EUR', 'EUR', ...Object.keys(DIGITS)]),
  };
}
