export * from './figures';
export * from './month-end';
export * from './payment-run';
export * from './queries';
export * from './report-rules';
export * from './views';
