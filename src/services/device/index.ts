import type { ComponentType, Ref } from 'react';
import type { DecimalSeparator } from '../../domain/typedNumbers';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds the app's one secret: its session. */
export interface KeychainService {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface NetworkService {
  /** Reports whether serverUrl is reachable, now and at each change. Returns the unsubscribe function. */
  subscribe(
    serverUrl: string,
    listener: (isOnline: boolean) => void,
  ): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(): void;
  /** Also called when the connection fails. */
  onClose(): void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface SocketService {
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

/** Files are named, never held by absolute path, because the app's directories move between installs. */
export interface PhotoFileService {
  /** Scales the image at sourceUri down to maxDimension pixels and keeps it as a JPEG in the documents directory. */
  savePendingPhoto(
    sourceUri: string,
    fileName: string,
    maxDimension: number,
  ): Promise<void>;
  /** Returns the pending photo as a multipart form value. */
  createUploadPart(
    fileName: string,
  ): Promise<Blob | { uri: string; name: string; type: string }>;
  /** Moves an uploaded photo from the documents directory to the cache. */
  movePendingPhotoToCache(fileName: string): Promise<void>;
  deletePendingPhoto(fileName: string): Promise<void>;
  /** Returns the image URI of a pending or cached photo, or null if there is neither. */
  findPhotoUri(fileName: string): Promise<string | null>;
  /** Adds a downloaded photo to the size-bounded cache and returns its image URI. */
  cachePhoto(fileName: string, bytes: Uint8Array): Promise<string>;
  clearCache(): Promise<void>;
}

/** After blocked, only the system's Settings can grant the permission. */
export type PermissionResult = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  requestCamera(): Promise<PermissionResult>;
  openSettings(): Promise<void>;
}

export type PhotoPickResult =
  | { status: 'success'; uris: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoLibraryService {
  pickPhotos(selectionLimit: number): Promise<PhotoPickResult>;
}

export type LocationResult =
  | { status: 'success'; latitude: number; longitude: number }
  | { status: 'denied' | 'unavailable' | 'timeout' };

export interface LocationService {
  /** Asks for permission if needed. Never rejects. */
  getLocation(): Promise<LocationResult>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareService {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}

export type DocumentPickResult =
  | { status: 'success'; fileName: string; bytes: Uint8Array }
  | { status: 'cancelled' | 'too_large' };

export interface DocumentService {
  pickCsvFile(maxByteCount: number): Promise<DocumentPickResult>;
}

/** One luminance byte per pixel, row by row. */
export interface GrayscaleImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

export interface ImageService {
  /** Reads the temporary image at uri, scaled down to maxDimension pixels, and deletes its file. */
  consumeAsGrayscale(
    uri: string,
    maxDimension: number,
  ): Promise<GrayscaleImage>;
}

export interface RegionSettings {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  countryCode: string;
  currencyCode?: string;
  decimalSeparator: DecimalSeparator;
  timeZone: string;
}

export interface RegionService {
  getSettings(): RegionSettings;
}

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Scanning takes quick, silent captures. */
  purpose: 'photo' | 'scan';
  onReady(): void;
  onError(): void;
}

/** An open picker. Dates are in the device's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  title: string;
  confirmLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that the app needs from the phone. The entry point passes it to App. */
export interface DeviceServices {
  storage: KeyValueStorage;
  keychain: KeychainService;
  network: NetworkService;
  sockets: SocketService;
  photoFiles: PhotoFileService;
  photoLibrary: PhotoLibraryService;
  permissions: PermissionService;
  location: LocationService;
  share: ShareService;
  documents: DocumentService;
  images: ImageService;
  region: RegionService;
  /** Returns the device's clock in Unix milliseconds. */
  getTime(): number;
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

/** The services that sessions and sync need; none of them renders. */
export type SyncServices = Pick<
  DeviceServices,
  'storage' | 'keychain' | 'network' | 'sockets' | 'photoFiles' | 'getTime'
>;
