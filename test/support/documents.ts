import { extractImages, extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

/** What a PDF says, page by page and as a whole, with each run of white space as one space. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' '));
  const fromEachPage = async (read) =>
    (await Promise.all(pages.map(async (_, index) => read(await pdf.getPage(index + 1))))).flat();
  const { OPS } = await getResolvedPDFJS();
  return {
    pages,
    text: pages.join(' '),
    pictures: () => extractImages(pdf, 1),
    /** In points from the page's bottom left corner. */
    places: () =>
      fromEachPage(async (page) =>
        (await page.getTextContent()).items.map(({ str, width, transform: [, , , , left, bottom] }) => ({
          text: str,
          right: left + width,
          bottom,
        })),
      ),
    /** Glyph 0 is the empty box. */
    glyphs: () =>
      fromEachPage(async (page) => {
        const { fnArray, argsArray } = await page.getOperatorList();
        const shown = argsArray.filter((_, index) => fnArray[index] === OPS.showText).flat(2);
        return shown.flatMap((glyph) => (glyph?.unicode ? [{ id: glyph.originalCharCode, text: glyph.unicode }] : []));
      }),
  };
}

export async function readDocument(person, { id }, name) {
  const reply = await person.fetch('GET', `/requests/${id}/${name}.pdf`);
  if (!reply.ok) throw Object.assign(new Error('Refused'), { errors: [] }, await reply.json());
  return { ...(await readPdf(await reply.arrayBuffer())), headers: reply.headers };
}
