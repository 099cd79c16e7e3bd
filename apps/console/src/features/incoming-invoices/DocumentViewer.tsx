import type { IncomingInvoice } from '@countersign/core';
import { ActionIcon, Button, Group, Skeleton, Text } from '@mantine/core';
import { useDisclosure, useHotkeys } from '@mantine/hooks';
import { mdiFileEyeOutline, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline, mdiTrayArrowDown } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, useCallback, useRef, useState } from 'react';
import { api } from '../../services/api';
import { ErrorBoundary } from '../../ui/ErrorBoundary';
import { Icon } from '../../ui/Icon';
import { t } from '../../ui/messages';
import { EmptyState, Loaded } from '../../ui/states';
import classes from './Review.module.css';
import { documentQuery } from './queries';

// The PDF library is as large as the rest of the console.
const PdfPages = lazy(() => import('./PdfPages'));

const ZOOM = { least: 1, most: 2.5, step: 0.5 };

function Picture({ bytes, file, onError }: { bytes: ArrayBuffer; file: IncomingInvoice['file']; onError: () => void }) {
  const show = useCallback(
    (image: HTMLImageElement) => {
      image.src = URL.createObjectURL(new Blob([bytes], { type: file.mimeType }));
      return () => URL.revokeObjectURL(image.src);
    },
    [bytes, file.mimeType],
  );
  return <img ref={show} alt={file.name} className={classes.page} onError={onError} />;
}

export function DocumentViewer({ invoice: { id, file } }: { invoice: IncomingInvoice }) {
  const content = useQuery(documentQuery(id));
  const [zoom, setZoom] = useState(ZOOM.least);
  const [failed, { open: fail }] = useDisclosure();
  const scroller = useRef<HTMLDivElement>(null);
  const scroll = (pages: number) => () => scroller.current?.scrollBy({ top: pages * scroller.current.clientHeight });
  useHotkeys(
    [
      ['PageDown', scroll(0.8)],
      ['PageUp', scroll(-0.8)],
    ],
    [],
  );

  const skeleton = <Skeleton className={classes.placeholder} role="status" aria-label={t('common.loading')} />;
  return (
    <section className={classes.viewer} aria-label={t('invoiceReview.document.label')}>
      <Group gap={8} px={16} py={8}>
        <Text fw={600} truncate flex="1 1 120px">
          {file.name}
        </Text>
        <ActionIcon
          aria-label={t('invoiceReview.document.zoomOut')}
          variant="light"
          data-repeats
          disabled={zoom === ZOOM.least}
          onClick={() => setZoom(zoom - ZOOM.step)}
        >
          <Icon path={mdiMagnifyMinusOutline} />
        </ActionIcon>
        <ActionIcon
          aria-label={t('invoiceReview.document.zoomIn')}
          variant="light"
          data-repeats
          disabled={zoom === ZOOM.most}
          onClick={() => setZoom(zoom + ZOOM.step)}
        >
          <Icon path={mdiMagnifyPlusOutline} />
        </ActionIcon>
        <Button
          component="a"
          href={api.incomingInvoices.originalUrl(id)}
          download
          size="xs"
          variant="outline"
          leftSection={<Icon path={mdiTrayArrowDown} size={16} />}
        >
          {t('invoiceReview.document.download')}
        </Button>
      </Group>
      <div ref={scroller} className={classes.scroller} role="group" aria-label={file.name} tabIndex={0}>
        {failed ? (
          <EmptyState icon={mdiFileEyeOutline} title={t('invoiceReview.document.notShown')}>
            {t('invoiceReview.document.notShownHint')}
          </EmptyState>
        ) : (
          <div className={classes.pages} style={{ width: `${zoom * 100}%` }}>
            <ErrorBoundary>
              <Loaded query={content} skeleton={skeleton}>
                {(bytes) =>
                  file.mimeType.startsWith('image/') ? (
                    <Picture bytes={bytes} file={file} onError={fail} />
                  ) : (
                    <Suspense fallback={skeleton}>
                      <PdfPages bytes={bytes} onError={fail} />
                    </Suspense>
                  )
                }
              </Loaded>
            </ErrorBoundary>
          </div>
        )}
      </div>
    </section>
  );
}
