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
      redirectUri: 'text',
      state: 'text',
      codeChallenge: 'text',
      createdAt: 'number',
      redeemedAt: 'number?',
      handOffDigest: 'text?',
      handedOffAt: 'number?',
      sessionId: 'text?',
    },
    key: ['digest'],
    unique: ['handOffDigest'],
    indexes: ['email, createdAt', 'ip, createdAt', 'createdAt'],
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
