import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { randomId } from './random';
import type { DocumentPicker } from './types';

async function copyToCache(picked: DocumentPickerAsset): Promise<DocumentPickerAsset> {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, randomId());
  await new File(picked.uri).copy(copy);
  return { ...picked, uri: copy.uri };
}

/** In Expo Go the picker would put its own copy outside the project's folders, where the project may not read. */
export const openDocumentPicker: DocumentPicker = async ({ multiple }) => {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
  return Promise.all((assets ?? []).map(copyToCache));
};
