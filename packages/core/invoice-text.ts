// Apart from the index, since the app's bundler would load all these patterns at every start.
export type { TextItem } from './src/incoming-invoices/text/cells';
export * from './src/incoming-invoices/text/read-text';
