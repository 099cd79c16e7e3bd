import type { FileItem } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { FailureBanner } from '@/components/ui/Banner';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useOnline } from '@/context/online';
import { transfers } from '@/device/transfers';
import { dotted, showSize } from '@/i18n/format';
import { useFileCalls } from '@/queries/files';
import { fileIcon, isShownInApp } from './file-kinds';
import { FilePreview } from './FilePreview';

type Purpose = 'preview' | 'download' | 'share';

export function FileMenu({ file, onClose }: { file: FileItem; onClose: () => void }) {
  const { t } = useTranslation();
  const calls = useFileCalls();
  const online = useOnline();
  const toast = useToast();
  const [previewUri, setPreviewUri] = useState<string>();
  const [deleting, setDeleting] = useState(false);
  const shownHere = isShownInApp(file);

  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn(purpose: Purpose) {
      const uri = await calls.download(file);
      if (purpose === 'preview' && shownHere) return setPreviewUri(uri);
      if (purpose !== 'download') await transfers.share?.(uri, file);
      else if (await transfers.save(uri, file)) toast(t('files.downloaded', { name: file.name }));
      onClose();
    },
  });
  const item = (purpose: Purpose) => ({ onPress: () => mutate(purpose), busy: isPending && variables === purpose });

  if (previewUri) return <FilePreview file={file} uri={previewUri} onClose={onClose} />;
  if (deleting) {
    return (
      <ConfirmSheet
        icon="trash-can-outline"
        title={t('files.deleteTitle')}
        text={
          file.requestId
            ? t('files.deleteFromRequest', { name: file.name })
            : t('files.deleteForGood', { name: file.name })
        }
        label={t('common.delete')}
        onConfirm={() => calls.remove(file)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={file.name}
      text={dotted(showSize(file.sizeBytes), file.owner.name)}
      titleIcon={fileIcon(file)}
      onClose={onClose}
    >
      <FailureBanner failure={error} onRetry={variables && (() => mutate(variables))} />
      <Menu>
        {(shownHere || transfers.share) && (
          <MenuItem icon="eye-outline" label={t('files.preview')} {...item('preview')} />
        )}
        <MenuItem icon="tray-arrow-down" label={t('files.download')} {...item('download')} />
        {transfers.share && <MenuItem icon="share-variant-outline" label={t('files.share')} {...item('share')} />}
        {availabilityOf(file, 'delete_file').enabled && (
          <MenuItem
            danger
            icon="trash-can-outline"
            label={t('common.delete')}
            disabled={!online}
            onPress={() => setDeleting(true)}
          />
        )}
      </Menu>
    </Sheet>
  );
}
