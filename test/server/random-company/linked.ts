import { converted, inMinorUnits } from './amounts';
import { order, selection, stillExpected, total } from './goods';
import { accepted, coveredBy, isPaidBeyond } from './money';
import { isComplete, isOpen, isStopped } from './requests';

/** A linked request counts at the first of these amounts, or at the cheapest of the others if that is higher. */
function amountsOf(request) {
  const { lines, offers, reordered } = request;
  if (selection(request)) {
    const minor = reordered ? stillExpected(request).value : order(request).minor;
    const losses = isPaidBeyond(request) ? accepted(request, 'loss').map(coveredBy) : [];
    const overruns = [
      ...accepted(request, 'overrun').map(coveredBy),
      ...losses.filter((loss) => loss > order(request).minor),
    ];
    return [{ ...selection(request), minor: Math.max(minor, ...overruns) }];
  }
  const estimate = inMinorUnits(total(lines.map(({ quantity, price }) => quantity * price)), request.currency);
  return [estimate, ...offers.filter((offer) => isOpen(offer) && isComplete(request, offer))];
}

/** An amount together with the linked requests. It is not a number while a rate is missing; `known` is what has one. */
export function withLinked({ company: { rates }, request }, minor) {
  const { currency } = selection(request) ?? request;
  const others = request.group
    .filter((other) => other !== request && !isStopped(other))
    .map((other) => amountsOf(other).map((amount) => converted(amount, currency, rates)));
  const counted = ([first, ...offers]) => Math.max(first ?? 0, offers.length > 0 ? Math.min(...offers) || 0 : 0);
  const known = minor + total(others.map(counted));
  return { minor: others.flat().includes(undefined) ? NaN : known, currency, known };
}
