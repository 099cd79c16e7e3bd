import type { SchemaStep } from './tools';

export const signIn: SchemaStep = async ({ createTable }) => {
  await createTable('signInAttempts', {
    columns: {
      digest: 'text',
      email: 'text',
      ip: 'text',
      userId: 'text? -> users.id',
      codeSeal: 'text',
      tries: 'number',
      delivery: 'text',
      issuer: 'text?',
      subject: 'text?',
      redirectUri: 'text',
      state: 'text',
      codeChallenge: 'text',
      createdAt: 'number',
      redeemedAt: 'number?',
    },
    key: ['digest'],
    indexes: ['email, createdAt', 'ip, createdAt', 'createdAt'],
  });
  await createTable('providerAttempts', {
    columns: {
      digest: 'text',
      ip: 'text',
      redirectUri: 'text',
      state: 'text',
      codeChallenge: 'text',
      createdAt: 'number',
      progress: 'text',
    },
    key: ['digest'],
    indexes: ['ip, createdAt', 'createdAt'],
  });
  await createTable('providerLinks', {
    columns: { issuer: 'text', subject: 'text', userId: 'text -> users.id', contestedAt: 'number?' },
    key: ['issuer', 'subject'],
    unique: ['userId'],
  });
  await createTable('codesOff', { columns: { issuer: 'text' }, key: ['issuer'] });
  await createTable('signInHealth', { columns: { part: 'text', problem: 'text?', at: 'number' }, key: ['part'] });
  await createTable('handOffs', {
    columns: {
      digest: 'text',
      userId: 'text -> users.id',
      codeChallenge: 'text',
      createdAt: 'number',
      usedAt: 'number?',
      sessionId: 'text?',
    },
    key: ['digest'],
    indexes: ['userId'],
  });
  await createTable('sessions', {
    columns: {
      id: 'text',
      tokenDigest: 'text',
      userId: 'text -> users.id',
      deviceName: 'text',
      platform: 'text',
      inBrowser: 'bit',
      createdAt: 'number',
      lastActiveAt: 'number',
    },
    key: ['id'],
    unique: ['tokenDigest'],
    indexes: ['userId, id'],
  });
  await createTable('deviceTokens', {
    columns: {
      sessionId: 'text -> sessions.id',
      userId: 'text -> users.id',
      token: 'text',
      platform: 'text',
      updatedAt: 'number',
    },
    key: ['sessionId'],
  });
};
