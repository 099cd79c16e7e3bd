export const linked = {
  title: 'Linked requests',
  together: 'Together with {{requests}} this comes to {{total}}, which your limit must cover.',
  reviewedTogether: 'Together with {{requests}} this comes to {{total}}. Each request has its own reviews.',
  howCounted:
    'Until its offer is selected, a request shows its estimate. It counts at its cheapest offer if that is higher.',
  several_one: '{{count}} linked request',
  several_other: '{{count}} linked requests',
} as const;
