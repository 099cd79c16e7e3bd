import type { Api, Endpoint, SignInAttempt, UploadOptions } from '@countersign/client';
import type { Day, FileItem } from '@countersign/core';
import type { ColourMode } from '@countersign/design';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { CSSProperties, ReactNode } from 'react';

/** What a module and its `.web` sibling have in common. */

export interface Store {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export interface TokenVault {
  /** Asks the server for a cookie in place of a token. */
  usesCookie: boolean;
  load: () => Promise<string | null>;
  save: (token: string | null) => Promise<void>;
}

export interface SignInReturn extends SignInAttempt {
  /** Where the company's page redirected to. */
  url: string;
}

export interface SignInBrowser {
  redirectUri: (publicUrl: string) => string;
  /** Null when the person comes back without having signed in. */
  open: (pageUrl: string, redirectUri: string, attempt: SignInAttempt) => Promise<SignInReturn | null>;
  /** The sign-in that started the app anew, if one did. */
  takeReturn: () => Promise<SignInReturn | null> | SignInReturn | null;
  /** Listens for a sign-in that ends after `open` has given it up. Returns the function that stops listening. */
  onLateReturn?: (listener: (returned: SignInReturn) => unknown) => () => void;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
  fileName?: string | null;
  mimeType?: string;
}

export interface OpenCamera {
  /** The live picture, which fills its parent. */
  picture: ReactNode;
  ready: boolean;
  shoot: () => void;
  close: () => void;
}

export interface CameraAccess {
  /** Null when the person closes the camera. Throws an error fit to show when it may not be used. */
  takePhoto: () => Promise<Photo | null>;
  /** Set while the app must draw a viewfinder. A browser draws its own. */
  openCamera?: OpenCamera;
}

/** A file on this device that the server does not have yet. */
export interface LocalFile {
  /** Also the idempotency key of its upload. */
  id: string;
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Returns what was picked, at addresses that the app may read. Empty when the person closes the picker. */
export type DocumentPicker = (options: { multiple: boolean }) => Promise<DocumentPickerAsset[]>;

export interface DraftFiles {
  /** Copies a picked file to where it survives a restart. */
  keep: (file: LocalFile) => Promise<void>;
  /** Returns the kept copy's present address. */
  reopen: (file: LocalFile) => Promise<LocalFile>;
  drop: (file: LocalFile) => Promise<void>;
}

export type NamedFile = Pick<FileItem, 'name' | 'mimeType'>;

export interface Transfers {
  upload: (api: Api, file: LocalFile, requestId: string | undefined, options: UploadOptions) => Promise<FileItem>;
  /** Returns the address of a temporary copy. */
  download: (api: Api, file: FileItem) => Promise<string>;
  /** The same for what the server makes anew each time, so that no earlier copy is used. */
  downloadFresh: (api: Api, endpoint: Endpoint, file: NamedFile) => Promise<string>;
  /** Puts that copy among the person's own files. False when they change their mind. */
  save: (uri: string, file: NamedFile) => Promise<boolean>;
  /** Opens the system's sheet, which also shows what the app cannot. */
  share?: (uri: string, file: NamedFile) => Promise<void>;
  /** The same for a file that was picked on this device. */
  openPicked?: (file: LocalFile) => Promise<void>;
  wipeDownloads: () => void;
}

/** What this device can do with a downloaded PDF. Closing the system's window is no failure. */
export interface Documents {
  print?: (uri: string) => Promise<void>;
  share?: Transfers['share'];
  /** Lets go of whatever is still held for printing. */
  forget: () => void;
}

export interface DatePickerProps {
  value: Day;
  earliest?: Day;
  latest?: Day;
  onChange: (day: Day) => void;
}

export interface CalendarProps extends DatePickerProps {
  mode: ColourMode;
  accentColour: string;
  locale: string;
}

export interface BrowserDateInputProps extends DatePickerProps {
  label: string;
  invalid: boolean;
  font: CSSProperties;
  onFocusChange: (focused: boolean) => void;
}

/** Android opens its own dialog, iOS has a calendar to put in a sheet, and a browser has its own input. */
export type DatePicker =
  | { kind: 'dialog'; open: (props: DatePickerProps) => void }
  | { kind: 'calendar'; Calendar: (props: CalendarProps) => ReactNode }
  | { kind: 'input'; Input: (props: BrowserDateInputProps) => ReactNode };

export type DocumentViewer = ((props: { uri: string; name: string }) => ReactNode) | null;

export interface TableCellProps {
  style: { width: number; backgroundColor?: string };
  children: ReactNode;
}

export interface CellTextProps {
  style: {
    fontFamily?: string;
    fontSize: number;
    fontWeight: '400' | '600';
    lineHeight: number;
    textAlign: 'center';
    color: string;
  };
  /** Ends in an ellipsis where it would otherwise wrap. */
  oneLine?: boolean;
  children: string;
}

/** How far a view lies below its place. */
export interface Drop {
  style: object;
  pullTo: (points: number) => void;
  rise: () => void;
}
