export const ratesPage = {
  rate: 'Rate',
  inverse: 'The other way round',
  updated: 'Updated',
  old: 'Over {{days}} days old',
  emptyTitle: 'No exchange rates yet',
  emptyHint: 'An offer that is not in {{currency}} needs a rate before it can be held against an approval limit.',
  title: 'Exchange rates',
  subtitle: 'Against {{currency}}, for limits and budgets',
  addRate: 'Add rate',
  searchHint: 'Currency code or name',
} as const;
