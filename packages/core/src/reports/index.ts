export * from './budget';
export * from './figures';
export * from './month-end';
export * from './payment-run';
export * from './periods';
export * from './queries';
export * from './rules';
export * from './views';
