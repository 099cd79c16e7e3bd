import { fileForm } from './sample-files';

const NEW_EVERY_TIME = ['date', 'x-request-id'];

/** Waits for a mail to the supplier whose first link is not yet known, and gives that link. */
export async function linkMailedTo({ mail }, { email }, known = []) {
  const linkIn = ({ text }) => /https?:\/\/\S+/.exec(text)[0];
  return linkIn(await mail.waitFor(email, (each) => !known.includes(linkIn(each))));
}

export async function visit(url, options) {
  const reply = await fetch(url, options);
  const headers = Object.fromEntries([...reply.headers].filter(([name]) => !NEW_EVERY_TIME.includes(name)));
  return { status: reply.status, headers, page: await reply.text() };
}

/** Posts URL-encoded or, given a `file`, multipart, and follows the redirect. */
export function post(url, { file, ...fields }) {
  return visit(url, { method: 'POST', body: file ? fileForm({ ...fields, ...file }) : new URLSearchParams(fields) });
}
