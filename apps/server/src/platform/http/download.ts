import { create as attachmentNamed } from 'content-disposition';

/** A browser saves such a file. Should it show it instead, nothing in it can run. */
export const downloadHeaders = (name: string, type: string) => ({
  'content-type': type,
  'content-disposition': attachmentNamed(name),
  'content-security-policy': "sandbox; default-src 'none'",
});
