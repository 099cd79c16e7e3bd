export const supplierPage = {
  criterion: {
    quality: 'Quality',
    timeliness: 'Delivery time',
    price: 'Price',
    communication: 'Communication',
  },
  purchaseTotals: '{{spent}} spent · {{committed}} committed',
  noPurchasesTitle: 'No purchases yet',
  noPurchasesHint: 'A purchase is listed here once this supplier’s offer has had final approval.',
  purchases: 'Purchases',
  evaluations_one: '{{count, number}} evaluation',
  evaluations_other: '{{count, number}} evaluations',
  noScores: 'No scores yet. A buyer gives them at the end of each purchase.',
  outOf: 'out of {{best}}',
  allSuppliers: 'All suppliers',
  details: 'Details',
  scores: 'Scores',
} as const;
