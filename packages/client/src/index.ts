export * from './api';
export * from './api-error';
export * from './event-channel';
export { TIMEOUT_MS, type Connection, type Endpoint } from './transport';
export { whileProgressing, type UploadOptions } from './upload';
export * from './sign-in';
