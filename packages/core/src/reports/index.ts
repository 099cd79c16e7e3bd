export * from './figures';
export * from './long-wait';
export * from './month-end';
export * from './payment-run';
export * from './query-schemas';
export * from './report-access';
export * from './view-schemas';
