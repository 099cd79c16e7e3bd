import { allowedExtension, FILE_TYPES, MAX_FILES_PER_REQUEST } from '@countersign/core';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { openDocumentPicker } from './document-picker';
import { shrinkPhoto } from './photos';
import { randomId } from './random';
import { sizeOf } from './transfers';
import type { LocalFile } from './types';

export async function pickDocuments(): Promise<LocalFile[]> {
  // Systems disagree on the types of office files, so any file can be picked and `checkUpload` decides.
  const picked = await openDocumentPicker({ multiple: true });
  return Promise.all(
    picked.map(async ({ uri, name, size }) => {
      const extension = allowedExtension(name);
      const mimeType = extension ? FILE_TYPES[extension] : 'application/octet-stream';
      return { id: randomId(), uri, name, mimeType, sizeBytes: size ?? (await sizeOf(uri)) };
    }),
  );
}

/** The system's picker hands over only what is chosen, so it asks for no access to the library. */
export async function pickPhotos(): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: MAX_FILES_PER_REQUEST,
  }).catch(() => {
    throw new Error(t('files.photosDenied'));
  });

  // One at a time, since each takes tens of megabytes while it is open.
  const photos = [];
  for (const asset of assets ?? []) photos.push(await shrinkPhoto(asset));
  return photos;
}
