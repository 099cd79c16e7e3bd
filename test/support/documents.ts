import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** What a PDF says, page by page and as a whole, with each run of white space as one space. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' '));
  return { pdf, pages, text: pages.join(' '), pictures: () => extractImages(pdf, 1) };
}

export async function readDocument(person, { id }, name) {
  const reply = await person.fetch('GET', `/requests/${id}/${name}.pdf`);
  if (!reply.ok) throw { errors: [], ...(await reply.json()) };
  return { ...(await readPdf(await reply.arrayBuffer())), headers: reply.headers };
}
