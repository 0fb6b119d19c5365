import { pressButton } from './userActions';

/** Picks a file with `bytes` on the import screen. */
export async function chooseBackupFile(adapters, bytes) {
  adapters.documentPicker.pickDocument.mockResolvedValueOnce({
    uri: adapters.writeCacheFile('bin', bytes),
    name: 'backup',
  });
  await pressButton(/^Choose (a|another) file$/);
}

export function getSharedFile({ shareSheet, fileStore }) {
  const [uri, mimeType] = shareSheet.shareFile.mock.lastCall;
  return { name: uri.split('/').at(-1), mimeType, bytes: Buffer.from(fileStore.files.get(uri)) };
}

/** Holds the calls of `object[methodName]` that match until the returned function is called. */
export function suspendCalls(object, methodName, isMatch) {
  const method = object[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  object[methodName] = async (...parameters) => {
    if (isMatch(...parameters)) await resumption;
    return method(...parameters);
  };
  return resumeCalls;
}
