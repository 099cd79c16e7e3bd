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
    },
    key: ['requestSeq', 'position'],
    // It holds all that "Waiting for me" asks about, so that counting never visits the table.
    indexes: ['queue, requestSeq, stage, role, excludedId, signedBy, opensOn, closesAfter, currency, amount, since'],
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
    indexes: ['userId, requestSeq', 'userId, status, requestSeq', 'userId, stage, requestSeq, status'].map(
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
    indexes: ['userId, seq', 'userId, read, seq where read = 0'],
  });
};
