const BYTES_PER_MEGABYTE = 1_000_000;

/** Inclusive maximums of one import, from a backup or from another app. */
export const IMPORT_LIMITS = {
  /** The size of the JSON or CSV text, after decompression. */
  textBytes: 50 * BYTES_PER_MEGABYTE,
  recordCount: 200_000,
  photoBytes: 20 * BYTES_PER_MEGABYTE,
} as const;

export const IMPORT_LIMIT_MESSAGES: Record<keyof typeof IMPORT_LIMITS, string> = {
  textBytes: 'The file is over the limit of 50 MB of records.',
  recordCount: 'The file is over the limit of 200,000 records.',
  photoBytes: 'A photo in the file is over the limit of 20 MB.',
};
