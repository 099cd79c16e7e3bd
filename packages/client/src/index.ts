export * from './api';
export * from './api-error';
export { TIMEOUT_MS, type Connection, type Endpoint } from './transport';
export { whileProgressing, type UploadOptions } from './upload';
export * from './sign-in';
