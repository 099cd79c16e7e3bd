export * from './file-rules';
export { paidAndVoided } from './paid-before';
export * from './plan-transfers';
export type { StructuredReference } from './references';
export * from './schemas';
export { invoicesToSend, sendToBank } from './send-to-bank';
export * from './transfer-outcomes';
