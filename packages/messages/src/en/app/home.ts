export const home = {
  greeting: {
    morning: 'Morning, {{name}}',
    afternoon: 'Afternoon, {{name}}',
    evening: 'Evening, {{name}}',
  },
  recent: 'My recent requests',
  seeAll: 'See all',
  noRecent: 'Requests that you submit will appear here.',
  needYou_one: '{{count}} request needs you',
  needYou_other: '{{count, number}} requests need you',
  allClear: 'Nothing is waiting for you',
  waiting: 'Waiting for me',
  oldest: 'Oldest: {{duration}}',
  seeAllWaiting: 'See all {{count, number}}',
  count: '{{name}}: {{count}} waiting',
} as const;
