import type { Migration } from './tools';

export const countShards: Migration = async ({ rebuildTable }) => {
  await rebuildTable(
    'taskTallies',
    {
      columns: { queue: 'text', stage: 'text', excludedId: 'text', shard: 'number', role: 'text?', requests: 'number' },
      key: ['queue', 'excludedId', 'stage', 'shard'],
    },
    { shard: '0' },
  );
  await rebuildTable(
    'inboxes',
    {
      columns: { userId: 'text -> users.id', shard: 'number', unread: 'number', readUpTo: 'number' },
      key: ['userId', 'shard'],
    },
    { shard: '0' },
  );
};
