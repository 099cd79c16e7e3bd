export * from './access';
export * from './closed-period';
export * from './journal';
export * from './postings';
export * from './schemas';
