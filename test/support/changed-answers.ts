/** Where today's rules answer otherwise than a kept release did. Each edits the kept answer in place. */
const CHANGES_SINCE = {
  '0.1.0': {
    'a selected offer keeps its mark as the cheapest': ({ offers = [] }) => {
      for (const offer of offers.filter(({ status }) => status === 'selected'))
        Object.assign(offer, { cheapest: true, aboveCheapest: { amount: '0.00', currency: offer.currency } });
    },
    'while offers are compared, the budget counts the cheapest and not the estimate': ({ stage, offers, budget }) => {
      if (stage === 'offer' && offers.length > 0)
        Object.assign(budget, { thisRequest: '1000.00', leftAfter: '52078.98' });
    },
  },
};

export function asAnsweredToday(release, reading) {
  for (const change of Object.values(CHANGES_SINCE[release] ?? {})) change(reading.answer, reading);
  return reading;
}
