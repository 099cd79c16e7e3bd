import { FILE_TYPES } from '@countersign/core';
import { format } from 'date-fns/format';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { t } from 'i18next';
import { randomId } from './random';
import { sizeOf } from './transfers';
import type { LocalFile, Photo } from './types';

/** Enough to read a delivery note, at a fraction of a camera's file size. */
const LONGEST_SIDE = 2000;

/** JPEG would turn their transparent parts black. */
const MAY_BE_TRANSPARENT = /[./](png|gif|webp)$/i;

export async function shrinkPhoto({ uri, width, height, fileName, mimeType }: Photo): Promise<LocalFile> {
  const extension = MAY_BE_TRANSPARENT.test(mimeType ?? fileName ?? '') ? 'png' : 'jpg';
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editing.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({
    format: extension === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.8,
  });
  editing.release();
  image.release();

  const name =
    fileName?.replace(/\.\w+$/, '') ?? t('files.photoName', { time: format(Date.now(), 'yyyy-MM-dd HH.mm.ss') });
  return {
    id: randomId(),
    uri: saved.uri,
    name: `${name}.${extension}`,
    mimeType: FILE_TYPES[extension],
    sizeBytes: await sizeOf(saved.uri),
  };
}
