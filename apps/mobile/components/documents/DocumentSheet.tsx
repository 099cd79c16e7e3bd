import { FILE_TYPES, type RequestDetail } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '@/components/files/FilePreview';
import { FailureBanner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/icon-set';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { documents } from '@/device/documents';
import { PdfViewer } from '@/device/PdfViewer';
import { transfers } from '@/device/transfers';
import { dotted } from '@/i18n/format';
import { useDocument, type DocumentKind } from '@/queries/documents';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  order: 'file-send-outline',
  dossier: 'file-certificate-outline',
};

type Purpose = 'preview' | 'print' | 'share' | 'download';

interface DocumentSheetProps {
  request: RequestDetail;
  kind: DocumentKind;
  /** An earlier revision of the order. */
  revision?: number;
  onClose: () => void;
}

/** Fetches the PDF as it opens, because a browser shares only straight after a press. */
export function DocumentSheet({ request, kind, revision, onClose }: DocumentSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const title = t(`documents.names.${kind}`);
  const named = { name: title, number: request.number };
  const name = revision ? t('documents.revisionFileName', { ...named, revision }) : t('documents.fileName', named);
  const file = { name, mimeType: FILE_TYPES.pdf };
  const copy = useDocument(request, kind, file, revision);
  const [previewUri, setPreviewUri] = useState<string>();

  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn(purpose: Purpose) {
      const uri = copy.data ?? (await copy.refetch({ cancelRefetch: false })).data;
      if (!uri) return;
      if (purpose === 'preview') setPreviewUri(uri);
      else if (purpose !== 'download') await documents[purpose]?.(uri, file);
      else if (await transfers.save(uri, file)) {
        toast(t('files.downloaded', { name: file.name }));
        onClose();
      }
    },
  });
  const item = (purpose: Purpose) => ({ onPress: () => mutate(purpose), busy: isPending && variables === purpose });

  return (
    <Sheet
      title={title}
      text={dotted(request.number, revision !== undefined && t('order.revision', { revision }))}
      titleIcon={{ icon: DOCUMENT_ICONS[kind], tone: 'ink' }}
      onClose={onClose}
    >
      <FailureBanner
        failure={copy.error ?? error}
        onRetry={() => (variables ? mutate(variables) : void copy.refetch())}
      />
      <Menu>
        {PdfViewer && <MenuItem icon="eye-outline" label={t('files.preview')} {...item('preview')} />}
        {documents.print && (
          <MenuItem
            icon="printer-outline"
            // A phone's print window shows every page first.
            label={PdfViewer ? t('documents.print') : t('documents.previewAndPrint')}
            {...item('print')}
          />
        )}
        {documents.share && <MenuItem icon="share-variant-outline" label={t('files.share')} {...item('share')} />}
        <MenuItem icon="tray-arrow-down" label={t('files.download')} {...item('download')} />
      </Menu>
      {previewUri && <FilePreview file={file} uri={previewUri} onClose={() => setPreviewUri(undefined)} />}
    </Sheet>
  );
}
