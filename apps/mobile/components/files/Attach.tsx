import { MAX_FILE_BYTES } from '@countersign/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useCamera } from '@/device/camera';
import { shrinkPhoto } from '@/device/photos';
import { pickDocuments, pickPhotos } from '@/device/pickers';
import { showSize } from '@/i18n/format';
import type { Uploads } from './uploads';
import { Viewfinder } from './Viewfinder';

/** The camera, the photo library and the file picker. Each adds its files to `uploads`. */
export function useFileSources(uploads: Uploads) {
  const { takePhoto, openCamera } = useCamera();
  return {
    viewfinder: openCamera && <Viewfinder {...openCamera} />,
    camera: () => uploads.add(takePhoto().then(async (photo) => (photo ? [await shrinkPhoto(photo)] : []))),
    photos: () => uploads.add(pickPhotos()),
    documents: () => uploads.add(pickDocuments()),
  };
}

interface AttachProps {
  uploads: Uploads;
  /** The button that opens the choice. */
  children: (open: () => void) => ReactNode;
}

export function Attach({ uploads, children }: AttachProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      {children(() => setOpen(true))}
      {open && <SourceSheet title={t('files.attachOne')} uploads={uploads} onClose={() => setOpen(false)} />}
    </>
  );
}

export function SourceSheet({
  uploads,
  children,
  ...sheet
}: Pick<SheetProps, 'title' | 'onClose' | 'children'> & { uploads: Uploads }) {
  const { t } = useTranslation();
  const { camera, photos, documents, viewfinder } = useFileSources(uploads);
  // The sheet stays until the choice is made, because it holds the camera's viewfinder.
  const from = (source: () => Promise<void>) => () => void source().then(sheet.onClose);
  return (
    <Sheet {...sheet} text={t('files.allowed', { size: showSize(MAX_FILE_BYTES) })}>
      <Menu>
        <MenuItem icon="paperclip" label={t('files.pick')} onPress={from(documents)} />
        <MenuItem icon="image-outline" label={t('files.choosePhoto')} onPress={from(photos)} />
        <MenuItem icon="camera-outline" label={t('files.takePhoto')} onPress={from(camera)} />
      </Menu>
      {children}
      {viewfinder}
    </Sheet>
  );
}
