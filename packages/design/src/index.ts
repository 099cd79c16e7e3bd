export * from './colours';
export * from './logo';
export * from './measures';
