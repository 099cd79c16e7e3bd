import type { SchemaStep } from './tools';

const ofRequest = { requestSeq: 'number -> requests.seq', position: 'number' } as const;
const item = { ...ofRequest, id: 'text' } as const;
const entry = { ...item, recordedBy: 'text -> users.id', recordedAt: 'number', voidedAt: 'number?' } as const;
const key = ['requestSeq', 'position'];

export const requests: SchemaStep = async ({ createTable, makeAppendOnly, createTokenIndex }) => {
  await createTable('requestCounters', { columns: { year: 'number', last: 'number' }, key: ['year'] });
  await createTable('requests', {
    columns: {
      seq: 'serial',
      id: 'text',
      number: 'text',
      title: 'text',
      search: 'text',
      requesterId: 'text -> users.id',
      department: 'text',
      departmentKey: 'text',
      costCentre: 'text',
      costCentreMatch: 'text',
      titleMatch: 'text',
      currency: 'text',
      neededBy: 'text',
      estimatedTotal: 'number',
      total: 'number',
      totalCurrency: 'text',
      stage: 'text',
      status: 'text',
      reach: 'text',
      stageSince: 'number',
      selectedOfferId: 'text?',
      selectedSupplierId: 'text? -> suppliers.id',
      hasSignature: 'bit',
      hasInvitations: 'bit',
      signedOn: 'text?',
      financeId: 'text?',
      acceptedTotal: 'number?',
      hasFiles: 'bit',
      timelineLength: 'number',
      version: 'number',
      createdAt: 'number',
      updatedAt: 'number',
      justification: 'text',
    },
    key: ['seq'],
    unique: ['id', 'number'],
    checks: ['"estimatedTotal" >= 0', `(reach = 'approved') = ("financeId" is not null)`],
    // Each way of seeing a request has its own indexes, so that no list reads rows that its viewer cannot see.
    indexes: [
      'requesterId, seq, hasFiles, search',
      'requesterId, status, stage, seq',
      'departmentKey, seq',
      'departmentKey, status, stage, seq',
      'departmentKey, hasFiles, seq where "hasFiles" = 1',
      'reach, seq',
      'reach, status, stage, seq',
      'reach, hasFiles, seq where "hasFiles" = 1',
      // These serve `updatedSince`.
      'reach, updatedAt, seq',
      'departmentKey, updatedAt, seq',
      // These find the requests that warnings speak of.
      'titleMatch, costCentreMatch, createdAt, estimatedTotal, total',
      'selectedSupplierId, createdAt, requesterId, costCentreMatch, total, totalCurrency, status where "selectedSupplierId" is not null',
    ],
  });
  await createTokenIndex('requestSearch');
  await createTable('changeHorizon', { columns: { id: 'number', at: 'number' }, key: ['id'], checks: ['id = 1'] });

  await createTable('requestLines', {
    columns: { ...item, description: 'text', quantity: 'text', unit: 'text', estUnitPrice: 'text' },
    key,
  });
  await createTable('offers', {
    columns: {
      ...item,
      supplierId: 'text -> suppliers.id',
      amount: 'number',
      currency: 'text',
      recoverableTax: 'number?',
      leadTimeDays: 'number',
      validUntil: 'text',
      reference: 'text?',
      notes: 'text?',
      status: 'text',
      passedOver: 'bit',
      createdBy: 'text',
      createdAt: 'number',
    },
    key,
    checks: ['amount > 0'],
  });
  await createTable('invitations', {
    columns: {
      ...item,
      supplierId: 'text -> suppliers.id',
      replyBy: 'text',
      message: 'text?',
      fileIds: 'text',
      status: 'text',
      closed: 'bit',
      offerId: 'text?',
      invitedBy: 'text -> users.id',
      invitedAt: 'number',
      remindedAt: 'number?',
    },
    key,
  });
  await createTable('signatures', {
    columns: {
      ...ofRequest,
      signerId: 'text -> users.id',
      onBehalfOfId: 'text? -> users.id',
      amount: 'number',
      at: 'number',
    },
    key,
  });
  await createTable('orders', {
    columns: {
      ...ofRequest,
      deliverTo: 'text',
      deliverBy: 'text',
      paymentTerms: 'text',
      quoteReference: 'text',
      placedOn: 'text?',
      mailedTo: 'text?',
    },
    key,
  });
  await createTable('deliveries', {
    columns: { ...entry, deliveredOn: 'text', noteNumber: 'text', status: 'text', comment: 'text?' },
    key,
  });
  await createTable('deliveryLines', {
    columns: { ...ofRequest, deliveryId: 'text', lineId: 'text', receivedQty: 'text' },
    key,
  });
  await createTable('invoices', {
    columns: {
      ...entry,
      supplierId: 'text -> suppliers.id',
      number: 'text',
      numberKey: 'text',
      amount: 'number',
      recoverableTax: 'number?',
      dueDate: 'text',
      shared: 'bit',
    },
    key,
    checks: ['amount <> 0'],
    indexes: ['supplierId, numberKey'],
  });
  await createTable('payments', {
    columns: { ...entry, paidOn: 'text', amount: 'number', reference: 'text' },
    key,
    checks: ['amount <> 0'],
  });
  await createTable('evaluations', {
    columns: {
      ...item,
      supplierId: 'text -> suppliers.id',
      quality: 'number',
      timeliness: 'number',
      price: 'number',
      communication: 'number',
      averageTenths: 'number',
      comment: 'text?',
      evaluatorId: 'text -> users.id',
    },
    key,
    checks: ['"averageTenths" between 10 and 50'],
  });

  await createTable('decisions', {
    columns: {
      requestSeq: 'number -> requests.seq',
      id: 'text',
      stage: 'text',
      actorId: 'text -> users.id',
      onBehalfOfId: 'text? -> users.id',
      outcome: 'text',
      comment: 'text?',
      at: 'number',
    },
    key: ['requestSeq', 'id'],
  });
  await makeAppendOnly('decisions');
  await createTable('timeline', { columns: { ...ofRequest, seal: 'text', text: 'text' }, key });
  await makeAppendOnly('timeline');
};
