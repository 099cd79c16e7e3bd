export interface NamedFile {
  name: string;
  bytes: Buffer;
}
