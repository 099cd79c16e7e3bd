import type { SchemaStep } from './tools';

export const reports: SchemaStep = () => Promise.resolve();
