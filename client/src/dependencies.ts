import type { PushServices, PushTarget } from '@lesson-tracker/domain/schemas/notifications';
import { type ComponentType, createContext, useContext } from 'react';

import type { IsolatedHtmlViewProps } from './adapters/isolated-html-document';
import type { Store } from './data/store';
import type { PutFile, UploadStorage } from './data/upload-queue/ports';
import type { DateTimeInputProps } from './ui/form/date-time-value';

/** Persistent storage for small JSON documents. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds each server's bearer token. A browser stores none, since its token is an HttpOnly cookie. */
export interface TokenStore {
  getToken(serverUrl: string): Promise<string | null>;
  setToken(serverUrl: string, token: string | null): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, headers: Record<string, string>): WebSocket;
  /** Reports whether the device has a network, which need not reach the server. Returns an unsubscribe function. */
  addConnectivityListener(listener: (isConnected: boolean) => void): () => void;
}

export interface Toaster {
  showSuccess(message: string): void;
  showError(message: string): void;
}

/** A file on this device. */
export interface PickedFile {
  fileName: string;
  /** As the picker reports it, which can be wrong or empty. */
  mimeType: string;
  /** Has the `size` and `arrayBuffer()` of the file. On a phone it is an expo-file-system `File`. */
  content: Blob;
  /** The capture time of a photo, where it is known. */
  takenAt?: string;
}

/** Each picker returns an empty list when the user cancels. */
export interface FilePicker {
  /** Offers every file when `mimeTypes` is undefined. */
  pickDocuments(options?: { mimeTypes?: string[]; allowsMultiple?: boolean }): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Opens the camera. The photo is not saved to the gallery. */
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  /** Returns, once, the result of a camera or gallery that was open when Android ended the app. */
  getPendingPhotos(): Promise<PickedFile[]>;
  readBase64(file: PickedFile): Promise<string>;
}

export interface RemoteFile {
  /** An absolute URL. */
  url: string;
  fileName: string;
  mimeType: string;
  /** `connection.getAuthHeaders()` for an API URL; a signed URL needs none. */
  headers?: Record<string, string>;
}

export interface FileOpener {
  /** Downloads the file. A phone then opens it in the system viewer. Rejects when the download fails. */
  openUrl(file: RemoteFile): Promise<void>;
  /** Lets the user keep a copy outside the app. */
  saveCopy(file: PickedFile): Promise<void>;
}

export interface Sharer {
  /** False in a browser without a share sheet. */
  canShare: boolean;
  /** Opens the share sheet. `text` can contain a link. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Images {
  /** Limits the longest side to 2048 px. Rejects for an image that the device cannot decode. */
  compressImage(file: PickedFile): Promise<PickedFile>;
  createImageUri(content: Blob): string;
  releaseImageUri(uri: string): void;
}

export interface BackgroundUploads {
  /** Sets whether the system periodically starts the app to send its queue. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface PushState {
  /** `unsupported` when the device can use none of the server's push services. */
  permission: 'unsupported' | 'undetermined' | 'denied' | 'granted';
  /** Set when the permission is granted. */
  target?: PushTarget;
}

/** Alerts that the system shows, also while the app is closed. */
export interface PushReceiver {
  /** Subscribes the device if it has the permission. It never prompts. */
  getState(services: PushServices): Promise<PushState>;
  requestPermission(): Promise<void>;
  /** The data of a tapped alert, including the one that started the app, until the app resets it to null. */
  tapData: Store<unknown>;
  /** Removes the delivered alerts from the system's list. */
  clearAlerts(): Promise<void>;
}

/** The device's capabilities. `main.tsx` passes the real ones, and a test passes fakes. */
export interface Dependencies {
  defaultServerUrl: string;
  /** False in a browser, whose server is the page's origin. */
  canChangeServer: boolean;
  /** Whether a phone build accepts a server without TLS. */
  allowsHttp: boolean;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  network: Network;
  toaster: Toaster;
  filePicker: FilePicker;
  fileOpener: FileOpener;
  sharer: Sharer;
  images: Images;
  backgroundUploads: BackgroundUploads;
  pushReceiver: PushReceiver;
  /** `accountKey` identifies the server and the user. */
  openUploadStorage: (accountKey: string) => UploadStorage;
  putFile: PutFile;
  /** Opens the app's page in the phone's settings. */
  openSettings: () => Promise<void>;
  /** Returns an unsubscribe function. */
  addUncaughtErrorListener: (listener: (error: unknown) => Promise<void>) => () => void;
  createUuid: () => string;
  PlatformDateTimeInput: ComponentType<DateTimeInputProps>;
  IsolatedHtmlView: ComponentType<IsolatedHtmlViewProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}
