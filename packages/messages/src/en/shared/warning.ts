export const warning = {
  already_invoiced: {
    title: 'Already invoiced',
    text: 'This was bought before it was approved. {{seller}} has invoiced {{total, money}} for it.',
    unknownSeller: 'This was bought before it was approved. The supplier has invoiced {{total, money}} for it.',
  },
  not_cheapest: {
    title: 'Not the cheapest offer',
    text: '{{supplier}} offered it for {{extra, money}} less.',
  },
  single_offer: {
    title: 'Only one offer',
    text: 'There is no other offer to compare this one with.',
  },
  above_estimate: {
    title: 'Above estimate',
    titleWithPercent: '{{percent}}% above estimate',
    changed: 'The changed order costs {{cost, money}}, against an estimate of {{estimatedTotal, money}}.',
    text: 'The offer costs {{cost, money}}, against an estimate of {{estimatedTotal, money}}.',
  },
  low_supplier_score: {
    title: 'Low supplier score',
    text: '{{supplier}} scored {{score, decimal}} out of 5 in earlier purchases.',
  },
  quote_withdrawn: {
    title: 'Withdrawn by the supplier',
    text: '{{supplier}} withdrew this quote, and a buyer reinstated it.',
  },
  arrives_late: {
    title_one: 'Arrives {{count}} day late',
    title_other: 'Arrives {{count}} days late',
    text_one: 'Ordered today, it would arrive {{count}} day after it is needed.',
    text_other: 'Ordered today, it would arrive {{count}} days after it is needed.',
  },
  over_budget: {
    title: 'Over budget',
    text: 'With this purchase, {{name}} is {{over, money}} over its budget for {{year}}.',
    deactivated:
      'With this purchase, {{name}} is {{over, money}} over its budget for {{year}}. It is deactivated, so its unused budget no longer counts.',
  },
  old_rate: {
    title: 'Old exchange rate',
    usedForLimit:
      'The rate for {{currency}} was last updated {{days}} days ago. The approval limit is compared at that rate.',
    text: 'The rate for {{currency}} was last updated {{days}} days ago.',
  },
  same_person: {
    title: 'One person in two roles',
    preApproved: '{{name}} entered the offer and also pre-approved the request.',
    selected: '{{name}} entered the offer and also made the selection.',
    signedFirst: '{{name}} entered the offer and also gave the first signature.',
    approved: '{{name}} entered the offer and also gave final approval.',
    requested: '{{name}} entered the offer and also raised the request.',
    deciding: '{{name}} entered the offer and is also deciding on it.',
  },
  possible_duplicate: {
    title: 'Possible duplicate',
    earlier_one: 'A request with the same cost centre, title and total was submitted {{count}} day earlier.',
    earlier_other: 'A request with the same cost centre, title and total was submitted {{count}} days earlier.',
    later_one: 'A request with the same cost centre, title and total was submitted {{count}} day later.',
    later_other: 'A request with the same cost centre, title and total was submitted {{count}} days later.',
    sameDay: 'A request with the same cost centre, title and total was submitted within a day of this one.',
  },
  possible_split: {
    title: 'Possible split',
    limit:
      '{{orders}} orders to this supplier within {{days}} days, from one requester or cost centre, come to {{together, money}}: more than the limit of {{amount, money}}.',
    secondSignature:
      '{{orders}} orders to this supplier within {{days}} days, from one requester or cost centre, come to {{together, money}}: one order would need a second signature above {{amount, money}}.',
  },
} as const;
