export const requestColumn = {
  number: 'Number',
  title: 'Title',
  requester: 'Requester',
  stage: 'Stage',
  approved: 'Approved',
  due: 'Due',
  total: 'Total',
} as const;
