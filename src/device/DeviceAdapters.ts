import type { ComponentType } from 'react';

import type { SqlConnection } from '@/src/database/SqlConnection';
import type { LocalDate } from '@/src/domain/localDate';
import type { Region } from '@/src/domain/region';

/**
 * `photos` is in the private documents directory, and the others are in the cache. A capitalized
 * one holds the output of the Expo module of that name.
 */
export const STORAGE_DIRECTORIES = [
  'photos',
  'exports',
  'staging',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
] as const;

export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

export type FileWriter = {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** Writing and moving create the destination directory and replace an existing file. */
export type FileStore = {
  /** The result is valid for this launch only and must not be stored. */
  getUri(directory: StorageDirectory, fileName: string): string;
  /** Returns a URI that an image view can load, or null when the file is missing. */
  getDisplayUri(uri: string): Promise<string | null>;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Returns the size in bytes, or null when the file is missing. */
  getFileSize(uri: string): Promise<number | null>;
  /** Reads the whole file, or `range` of it. A range past the end is truncated. */
  readBytes(uri: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openWriter(uri: string): Promise<FileWriter>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
};

export type ImageFile = { uri: string; width: number; height: number };
export type PhotoSource = 'camera' | 'library';
export type PhotoPickerResult =
  { status: 'picked'; images: ImageFile[] } | { status: 'canceled' } | { status: 'denied' };

export type PhotoPicker = {
  /** Requests the permission first. `maxCount` must be at least 1. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult>;
  /** Returns the images that were picked while Android had ended the app. */
  getPendingPhotos(): Promise<ImageFile[]>;
};

export type ImageResizer = {
  /** Writes a JPEG to the cache, scaled down to `maxLongEdge` pixels and never up. */
  resizeImage(uri: string, options: { maxLongEdge: number; quality: number }): Promise<ImageFile>;
};

export type ShareSheet = {
  /** Resolves in the same way on cancel as on success. */
  shareFile(uri: string, mimeType: string): Promise<void>;
};

export type PickedDocument = { uri: string; name: string };

export type DocumentPicker = {
  /** Returns a cached copy that FileStore can read and delete, or null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
};

export type PdfPrinter = {
  /** Writes a PDF to the cache and returns its URI. Page dimensions are in points. */
  printToFile(
    html: string,
    page: { width: number; height: number; margin: number },
  ): Promise<string>;
};

/** The picker is open while it is mounted, and calls `onClose` when it should be unmounted. */
export type DatePickerProps = {
  date: LocalDate;
  maxDate: LocalDate;
  onChange(date: LocalDate): void;
  onClose(): void;
};

/** Everything that the app needs from the device. Each entry point supplies one. */
export type DeviceAdapters = {
  openSqlConnection(): Promise<SqlConnection>;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  DatePicker: ComponentType<DatePickerProps>;
  openSystemSettings(): Promise<void>;
  getCurrentTime(): Date;
  generateId(): string;
  region: Region;
};
