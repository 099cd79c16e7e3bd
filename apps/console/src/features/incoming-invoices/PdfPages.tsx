import { useDebouncedValue, useElementSize, useIntersection, useMergedRef } from '@mantine/hooks';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  getDocument,
  RenderingCancelledException,
  TextLayer,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'unpdf/pdfjs';
import { t } from '../../ui/messages';
import classes from './Review.module.css';

// Not every browser has a PDF viewer, and one in a frame would keep the keyboard to itself. So the pages are drawn here.

const MOST_PIXELS_HIGH = 8000;
const A4 = { width: 595, height: 842 };

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  onError: () => void;
}

/** Drawn once it comes into view. Its text lies unseen over the picture, so that it can be copied and read aloud. */
function Page({ pdf, number, onError }: PageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const text = useRef<HTMLDivElement>(null);
  const [page, setPage] = useState<PDFPageProxy>();
  const shown = useElementSize();
  const [width] = useDebouncedValue(Math.round(shown.width), 100, { leading: true });
  const { ref: watched, entry } = useIntersection();
  const isInView = number === 1 || entry?.isIntersecting;
  const size = page?.getViewport({ scale: 1 }) ?? A4;
  const fail = useEffectEvent((failure: unknown) => {
    if (!pdf.loadingTask.destroyed && !(failure instanceof RenderingCancelledException)) onError();
  });

  useEffect(() => {
    if (isInView) pdf.getPage(number).then(setPage, fail);
  }, [pdf, number, isInView]);

  useEffect(() => {
    const canvasContext = canvas.current?.getContext('2d');
    if (!page || !canvasContext || width === 0) return undefined;
    const viewport = page.getViewport({
      scale: Math.min((width * devicePixelRatio) / size.width, MOST_PIXELS_HIGH / size.height),
    });
    Object.assign(canvasContext.canvas, { width: Math.round(viewport.width), height: Math.round(viewport.height) });
    const drawing = page.render({ canvas: canvasContext.canvas, canvasContext, viewport });
    drawing.promise.catch(fail);
    return () => drawing.cancel();
  }, [page, width, size.width, size.height]);

  useEffect(() => {
    const container = text.current;
    if (!page || !container) return;
    const viewport = page.getViewport({ scale: 1 });
    new TextLayer({ textContentSource: page.streamTextContent(), container, viewport }).render().catch(fail);
  }, [page]);

  return (
    <div
      ref={useMergedRef(shown.ref, watched)}
      role="group"
      aria-label={t('invoiceReview.document.page', { page: number })}
      className={classes.page}
      style={{ aspectRatio: size.width / size.height, ['--total-scale-factor' as string]: shown.width / size.width }}
    >
      <canvas ref={canvas} />
      <div ref={text} className={classes.text} />
    </div>
  );
}

export default function PdfPages({ bytes, onError }: { bytes: ArrayBuffer; onError: () => void }) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  useEffect(() => {
    // pdf.js empties the array that it is given, so it gets a copy.
    const loading = getDocument({ data: bytes.slice(0), isEvalSupported: false, useSystemFonts: true, verbosity: 0 });
    loading.promise.then(setPdf, () => loading.destroyed || onError());
    return () => void loading.destroy();
  }, [bytes, onError]);
  return (
    pdf &&
    Array.from({ length: pdf.numPages }, (_, index) => (
      <Page key={index} pdf={pdf} number={index + 1} onError={onError} />
    ))
  );
}
