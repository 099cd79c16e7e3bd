export * from './rebuild';
export * from './verify';
