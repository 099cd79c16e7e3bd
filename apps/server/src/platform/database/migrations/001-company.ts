import type { SchemaStep } from './tools';

const listed = { id: 'text', name: 'text', active: 'bit', sortKey: 'text', search: 'text', version: 'number' } as const;

export const company: SchemaStep = async ({ createTable, makeAppendOnly }) => {
  await createTable('company', {
    columns: {
      id: 'number',
      name: 'text',
      address: 'text',
      logoId: 'text?',
      currency: 'text',
      timeZone: 'text',
      invoiceTolerancePercent: 'text',
      financialYearStartMonth: 'number',
      secondApprovalAbove: 'text?',
      warnAbove: 'text',
      escalateToId: 'text?',
      paymentTerms: 'text',
      version: 'number',
      revision: 'text',
    },
    key: ['id'],
    checks: ['id = 1'],
  });
  await createTable('logos', { columns: { id: 'text', mimeType: 'text', base64: 'text' }, key: ['id'] });
  await createTable('setupLinks', { columns: { digest: 'text', expiresAt: 'number' }, key: ['digest'] });
  await createTable('mailHealth', {
    columns: { id: 'number', problem: 'text?', at: 'number' },
    key: ['id'],
    checks: ['id = 1'],
  });
  await createTable('routedDay', { columns: { day: 'text' }, key: ['day'] });
  await createTable('users', {
    columns: {
      ...listed,
      authSubject: 'text',
      email: 'text',
      phone: 'text?',
      department: 'text',
      departmentSortKey: 'text',
      roles: 'text',
      officer: 'bit',
      approvalLimit: 'number?',
      currency: 'text',
    },
    key: ['id'],
    unique: ['email', 'authSubject'],
    checks: ['"approvalLimit" >= 0'],
    indexes: ['sortKey, id, active, search, roles', 'officer, sortKey'],
  });
  await createTable('delegations', {
    columns: {
      id: 'text',
      fromUserId: 'text -> users.id',
      toUserId: 'text -> users.id',
      startsOn: 'text',
      endsOn: 'text',
      lendsAuthority: 'bit',
    },
    key: ['id'],
    checks: ['"startsOn" <= "endsOn"', '"fromUserId" <> "toUserId"'],
    indexes: ['endsOn'],
  });
  await createTable('welcomes', { columns: { userId: 'text -> users.id', sentAt: 'number' }, key: ['userId'] });
  await createTable('suppliers', {
    columns: {
      ...listed,
      taxNumber: 'text',
      taxKey: 'text?',
      category: 'text',
      categorySortKey: 'text',
      email: 'text?',
      scoreTenths: 'number',
      evaluationCount: 'number',
      qualityPoints: 'number',
      timelinessPoints: 'number',
      pricePoints: 'number',
      communicationPoints: 'number',
    },
    key: ['id'],
    unique: ['taxKey'],
    indexes: ['sortKey, id, active, search', 'categorySortKey, sortKey, id, active, search, category'],
  });
  await createTable('costCentres', {
    columns: {
      ...listed,
      code: 'text',
      codeKey: 'text',
      nameSortKey: 'text',
      department: 'text?',
      departmentMatch: 'text?',
      departmentSortKey: 'text',
    },
    key: ['id'],
    unique: ['codeKey'],
    indexes: ['sortKey, id', 'departmentMatch'],
  });
  await createTable('budgets', {
    columns: { costCentreId: 'text -> costCentres.id', year: 'number', amount: 'number' },
    key: ['costCentreId', 'year'],
    checks: ['amount >= 0'],
  });
  await createTable('exchangeRates', {
    columns: { currency: 'text', rate: 'text', updatedAt: 'number' },
    key: ['currency'],
  });
  await createTable('audit', { columns: { position: 'serial', text: 'text', seal: 'text' }, key: ['position'] });
  await makeAppendOnly('audit');
};
