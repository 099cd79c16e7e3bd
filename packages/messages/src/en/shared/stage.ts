export const stage = {
  request: 'Request',
  pre_approval: 'Pre-approval',
  offer: 'Offer',
  final_approval: 'Final approval',
  delivery: 'Delivery',
  finance: 'Finance',
  evaluation: 'Evaluation',
  done: 'Done',
} as const;
