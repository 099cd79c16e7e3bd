// Small e-invoices of our own, for tests, the sample company and the benchmarks.
export { ciiInvoice, facturXInvoice } from './cii';
export { ublInvoice } from './ubl';
