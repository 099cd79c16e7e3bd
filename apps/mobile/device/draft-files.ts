import { Directory, File, Paths } from 'expo-file-system';
import type { DraftFiles, LocalFile } from './types';

// The documents folder moves when iOS updates the app, so a stored address cannot be trusted.
const folder = () => new Directory(Paths.document, 'drafts');
const copyOf = ({ id }: LocalFile) => new File(folder(), id);

export const draftFiles: DraftFiles = {
  async keep(file) {
    folder().create({ idempotent: true });
    if (!copyOf(file).exists) await new File(file.uri).copy(copyOf(file));
  },

  reopen: (file) => Promise.resolve({ ...file, uri: copyOf(file).uri }),

  drop(file) {
    if (copyOf(file).exists) copyOf(file).delete();
    return Promise.resolve();
  },
};
