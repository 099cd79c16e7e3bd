import type { SchemaStep } from './tools';

export const work: SchemaStep = async ({ createTable }) => {
  await createTable('tasks', {
    columns: {
      requestSeq: 'number -> requests.seq',
      position: 'number',
      queue: 'text',
      action: 'text',
      stage: 'text',
      role: 'text?',
      personId: 'text? -> users.id',
      department: 'text?',
      excludedId: 'text? -> users.id',
      signedBy: 'text?',
      amount: 'number?',
      currency: 'text?',
      opensOn: 'text?',
      closesAfter: 'text?',
      since: 'number',
      tallied: 'bit',
    },
    key: ['requestSeq', 'position'],
    // One lists "Waiting for me" and one counts it. They hold all that is asked, so neither visits the table.
    indexes: ['queue, requestSeq', 'queue, tallied, since, requestSeq'].map(
      (order) => `${order}, stage, role, excludedId, signedBy, opensOn, closesAfter, currency, amount`,
    ),
  });
  await createTable('taskTallies', {
    columns: { queue: 'text', stage: 'text', excludedId: 'text', role: 'text?', requests: 'number' },
    key: ['queue', 'excludedId', 'stage'],
  });
  await createTable('routings', {
    columns: {
      requestSeq: 'number -> requests.seq',
      userId: 'text -> users.id',
      fromElsewhere: 'bit',
      stage: 'text',
      status: 'text',
    },
    key: ['requestSeq', 'userId'],
    indexes: ['userId, requestSeq', 'userId, status, stage, requestSeq'].map(
      (columns) => `${columns} where "fromElsewhere" = 1`,
    ),
  });
  await createTable('idempotencyKeys', {
    columns: { userId: 'text -> users.id', key: 'text', operation: 'text', requestId: 'text', createdAt: 'number' },
    key: ['userId', 'key'],
  });
  await createTable('files', {
    columns: {
      id: 'text',
      requestSeq: 'number? -> requests.seq',
      attachedTo: 'text?',
      ownerId: 'text',
      name: 'text',
      search: 'text',
      mimeType: 'text',
      sizeBytes: 'number',
      sha256: 'text',
      storagePath: 'text',
      uploadedAt: 'number',
      decidedOn: 'bit',
      hidden: 'bit',
    },
    key: ['id'],
    indexes: ['requestSeq, ownerId'],
  });
  await createTable('notifications', {
    columns: {
      seq: 'serial',
      id: 'text',
      userId: 'text -> users.id',
      requestId: 'text -> requests.id',
      requestNumber: 'text',
      kind: 'text',
      topic: 'text',
      title: 'text',
      body: 'text',
      read: 'bit',
      createdAt: 'number',
    },
    key: ['seq'],
    unique: ['id'],
    indexes: ['userId, seq, read'],
  });
  await createTable('inboxes', {
    columns: { userId: 'text -> users.id', unread: 'number', readUpTo: 'number' },
    key: ['userId'],
  });
};
