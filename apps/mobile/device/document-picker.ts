import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from './types';

export const openDocumentPicker: DocumentPicker = async ({ multiple }) =>
  (await getDocumentAsync({ multiple, base64: false })).assets ?? [];
