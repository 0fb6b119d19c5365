import { randomUUID } from 'node:crypto';

import { useEffect } from 'react';

import { createFakeFileStore } from './fakeFileStore';
import { createFakeSqlConnection } from './fakeSqlConnection';
import { TODAY, US_REGION } from '../support/factories';

/** DeviceAdapters for tests. Pickers are Jest mocks that cancel unless a test gives them a result. */
export function createFakeAdapters(overrides = {}) {
  const sqlConnection = createFakeSqlConnection();
  const fileStore = createFakeFileStore();
  const pickDate = jest.fn(() => null);

  function writeCacheFile(extension, bytes) {
    const uri = `file:///cache/${randomUUID()}.${extension}`;
    fileStore.files.set(uri, new Uint8Array(bytes));
    return uri;
  }

  function DatePicker({ date, maxDate, onChange, onClose }) {
    useEffect(() => {
      const pickedDate = pickDate({ date, maxDate });
      if (pickedDate !== null) onChange(pickedDate);
      onClose();
    }, [date, maxDate, onChange, onClose]);
    return null;
  }

  return {
    sqlConnection,
    pickDate,
    writeCacheFile,
    openSqlConnection: jest.fn(async () => sqlConnection),
    fileStore,
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'canceled' })),
      getPendingPhotos: jest.fn(async () => []),
    },
    imageResizer: {
      resizeImage: jest.fn(async (uri, { maxLongEdge }) => ({
        uri: writeCacheFile('jpg', await fileStore.readBytes(uri)),
        width: maxLongEdge,
        height: Math.round(maxLongEdge * 0.75),
      })),
    },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    pdfPrinter: { printToFile: jest.fn(async (html) => writeCacheFile('pdf', Buffer.from(html))) },
    DatePicker,
    openSystemSettings: jest.fn(async () => {}),
    getCurrentTime: jest.fn(() => new Date(`${TODAY}T12:00:00`)),
    generateId: randomUUID,
    region: US_REGION,
    ...overrides,
  };
}
