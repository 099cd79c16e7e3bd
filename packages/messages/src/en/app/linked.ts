export const linked = {
  title: 'Linked requests',
  together: 'Together with {{requests}} this comes to {{total}}, which your limit must cover.',
  reviewedTogether: 'Together with {{requests}} this comes to {{total}}. Each request has its own reviews.',
  howCounted:
    'Until its offer is selected, a request shows its estimate. It counts at its cheapest offer if that is higher.',
  togetherMany_one: 'Together with {{count}} linked request this comes to {{total}}, which your limit must cover.',
  togetherMany_other: 'Together with {{count}} linked requests this comes to {{total}}, which your limit must cover.',
  reviewedTogetherMany_one:
    'Together with {{count}} linked request this comes to {{total}}. Each request has its own reviews.',
  reviewedTogetherMany_other:
    'Together with {{count}} linked requests this comes to {{total}}. Each request has its own reviews.',
} as const;
