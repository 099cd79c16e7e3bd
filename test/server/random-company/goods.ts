// What is ordered, here and still to come, and what it is worth, from docs/payments.md. Quantities are lists, by line.

export const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
export const notVoided = (entries) => entries.filter(({ voided }) => !voided);
export const selection = ({ offers }) => offers.find(({ status }) => status === 'selected');

/** Rounds half up, even where floating point falls just short of the half. */
export const shareOf = (minor, share) => Math.round(minor * share + 1e-7);

// An order is `{ minor, lines }`, each line with a quantity and perhaps a price.
function asOffered(request) {
  const { minor, lines } = selection(request) ?? {};
  return {
    minor,
    lines: request.lines.map(({ id, quantity }) => lines?.find((line) => line.id === id) ?? { quantity }),
  };
}

export const order = (request) => request.changes.at(-1) ?? asOffered(request);
export const signedOrder = (request) => request.changes.findLast(({ signed }) => signed) ?? asOffered(request);
export const ordered = (request) => order(request).lines.map(({ quantity }) => quantity);

const byLine = ({ lines }, entries, field = 'quantities') =>
  lines.map((_, line) => total(notVoided(entries).map((entry) => entry[field][line])));

export const delivered = (request) => byLine(request, request.deliveries);
export const here = (request, arrived = delivered(request)) =>
  byLine(request, request.returns).map((returned, line) => Math.max(0, arrived[line] - returned));
export const isAny = (quantities) => quantities.some((count) => count > 0);

export const isDeliveryOpen = ({ stage, reopened }) => stage === 'delivery' || Boolean(reopened);

/** How many are outstanding. Once the delivery is over, only replacements are. */
export function missing(request) {
  const awaited = byLine(request, request.returns, 'awaited');
  const forGood = byLine(
    request,
    request.returns.filter(({ replacement }) => !replacement),
  );
  const onlyReplacements = !isDeliveryOpen(request) && (request.ended || isAny(awaited));
  const kept = here(request);
  return ordered(request).map((quantity, line) => {
    const short = Math.max(0, quantity - kept[line]);
    return Math.min(short, Math.max(awaited[line], onlyReplacements ? 0 : short - forGood[line]));
  });
}

export function inTheEnd(request) {
  const kept = here(request);
  return missing(request).map((count, line) => count + kept[line]);
}

/** What only filled a pack is not needed, but what a change added is. */
export const stillNeeded = (request) =>
  inTheEnd(request).map((count, line) => {
    const quantity = ordered(request)[line];
    const wasRaised = quantity > asOffered(request).lines[line].quantity;
    return Math.max(0, (wasRaised ? quantity : Math.min(quantity, request.lines[line].quantity)) - count);
  });

export const awaitsGoods = (request) =>
  request.stage === 'delivery' ||
  ((isDeliveryOpen(request) || isAny(byLine(request, request.returns, 'awaited'))) && isAny(missing(request)));

/** Gives goods as `{ share, canBeValued, value }`. */
export function valueUnder({ minor, lines }, request, quantities) {
  const all = lines
    .map((line, index) => ({
      ...line,
      estimate: request.lines[index].price,
      count: Math.min(quantities[index], line.quantity),
    }))
    .filter(({ quantity }) => quantity > 0);
  const isPriced = all.every(({ price }) => price >= 0) && all.some(({ price }) => price > 0);
  const hasWeights = isPriced || all.every(({ estimate }) => estimate > 0);
  const weight = (line) => (hasWeights ? line[isPriced ? 'price' : 'estimate'] : 1 / line.quantity);
  const share =
    total(all.map((line) => line.count * weight(line))) / total(all.map((line) => line.quantity * weight(line)));
  const canBeValued = hasWeights || share === 0 || share === 1;
  return { share, canBeValued, value: canBeValued ? shareOf(minor, share) : 0 };
}

/** Goods are never worth more than under the order that was last signed. */
export function goodsOf(request, quantities = here(request)) {
  const [current, signed] = [order, signedOrder].map((terms) => valueUnder(terms(request), request, quantities));
  return current.value <= signed.value ? current : { ...signed, share: signed.value / order(request).minor };
}

export const partOfOrder = (request, share) => ({
  share,
  canBeValued: true,
  value: shareOf(order(request).minor, share),
});
export const stillExpected = (request) => partOfOrder(request, goodsOf(request, inTheEnd(request)).share);
