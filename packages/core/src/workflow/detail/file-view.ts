import { toTimestamp } from '../../calendar';
import type { StoredFile } from '../../model/files';
import type { Person } from '../../people/person';
import { checkFileDeletion } from '../../requests/delete-file';
import type { FileItem } from '../../requests/file-schemas';

export function fileItem(file: StoredFile, viewer: Person, { readOnly = false } = {}): FileItem {
  return {
    id: file.id,
    requestId: file.requestId,
    attachedTo: file.attachedTo,
    ownerId: file.ownerId,
    owner: { id: file.ownerId, name: file.ownerName },
    name: file.name,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
    uploadedAt: toTimestamp(file.uploadedAt),
    hidden: file.hidden,
    actions: readOnly || checkFileDeletion(file, viewer) ? [] : [{ name: 'delete_file', enabled: true }],
  };
}
