import { getDocumentProxy } from 'unpdf';

async function readPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  return {
    width: Math.round(width),
    height: Math.round(height),
    text: items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join(''),
    rightmostTextEdge: Math.max(...items.map((item) => item.transform[4] + item.width)),
  };
}

/** Chromium embeds each distinct JPEG unchanged, as one stream. */
function listJpegs(bytes) {
  const streams = Buffer.from(bytes)
    .toString('latin1')
    .matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs);
  return [...streams].map(([, jpeg]) => Buffer.from(jpeg, 'latin1'));
}

/** Returns `{pages, text, images}`, with the text's whitespace and ligatures normalized. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_value, index) => readPage(document, index + 1)),
  );
  return {
    pages,
    text: pages
      .map((page) => page.text)
      .join(' ')
      .normalize('NFKC')
      .replace(/\s+/g, ' '),
    images: listJpegs(bytes),
  };
}
