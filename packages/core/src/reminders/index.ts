export * from './mail-choice';
