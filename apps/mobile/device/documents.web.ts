import type { Documents, NamedFile } from './types';

const FRAME_ID = 'print-frame';

/** The frame stays until the next print, since browsers do not tell when they have finished with it. */
async function print(uri: string): Promise<void> {
  forget();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, src: uri });
  frame.style.display = 'none';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

async function share(uri: string, { name, mimeType }: NamedFile): Promise<void> {
  const file = new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  await navigator.share({ files: [file] }).catch((failure: unknown) => {
    const closed = failure instanceof DOMException && failure.name === 'AbortError';
    if (!closed) throw failure;
  });
}

function forget(): void {
  document.getElementById(FRAME_ID)?.remove();
}

export const documents: Documents = {
  print: navigator.pdfViewerEnabled ? print : undefined,
  share: 'share' in navigator ? share : undefined,
  forget,
};
