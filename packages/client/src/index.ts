export * from './api';
export * from './api-error';
export * from './event-channel';
export * from './language';
export type { Connection, Endpoint } from './transport';
export { withStallTimeout, type UploadOptions } from './upload';
export * from './sign-in';
