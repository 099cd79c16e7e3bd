import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fetch } from './network';
import { onReset, phone } from './phone';

// expo-file-system brings its own file system in memory. This adds the network and the folder picker.

File.prototype.upload = async function (url, { fieldName, parameters, mimeType, headers, signal, onProgress }) {
  const body = new host.web.FormData();
  for (const [name, value] of Object.entries(parameters)) body.append(name, value);
  body.append(fieldName, new host.web.Blob([await this.bytes()], { type: mimeType }), this.name);
  const reply = await fetch(url, { method: 'POST', body, headers, signal });
  onProgress({ bytesSent: this.size, totalBytes: this.size });
  return { status: reply.status, body: await reply.text() };
};

File.downloadFileAsync = async (url, file, { headers, signal }) => {
  const reply = await fetch(url, { headers, signal });
  if (!reply.ok) throw new Error(`Unable to download a file: response has status ${reply.status}`);
  file.write(new Uint8Array(await reply.arrayBuffer()));
  return file;
};

Directory.pickDirectoryAsync = async () => {
  if (!phone.choice) throw new Error('File picking was cancelled by the user');
  return phone.choice;
};

// As on iOS. The package's own stand-in leaves the name unescaped, and so lists the file twice.
Directory.prototype.createFile = function (name) {
  const file = new File(this, name);
  file.create();
  return file;
};

Object.defineProperty(Paths, 'document', { get: () => new Directory(phone.folder) });

const handedOver = (uri) => ({ name: new File(uri).name, content: contentOf(new File(uri)) });

export const sharing = { shareAsync: async (uri) => void phone.shared.push(handedOver(uri)) };

/** The person looks at the pages and closes the print window, which only iOS reports. */
export const printing = {
  async printAsync({ uri }) {
    phone.printed.push(handedOver(uri));
    if (Platform.OS === 'ios')
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
};

export const contentOf = (file) => Buffer.from(file.bytesSync());

function newFile(folder, content) {
  const file = new File(folder, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

/** Each picker leaves what it hands over in a folder of its own. */
export const temporaryFile = (folder, content) => newFile(new Directory(Paths.cache, folder), content);

/** A document that another Android app lends. */
export const providedFile = (content) => newFile('content://downloads/document', content);

export const filesIn = (folder) => folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));

const empty = (folder) => folder.list().forEach((entry) => entry.delete());

/** The system may empty the cache at any time, and iOS moves an app's folders when it updates the app. */
export function updateApp() {
  empty(Paths.cache);
  if (Platform.OS !== 'ios') return;
  const documents = Paths.document;
  documents.rename(randomUUID());
  phone.folder = documents.uri;
}

onReset(() => {
  empty(Paths.cache);
  empty(Paths.document.parentDirectory);
  Paths.document.create();
});
