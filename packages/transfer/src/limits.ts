const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  csvRows: 5_000,
  csvColumns: 300,
  csvBytes: 20 * MB,
  /** Room for a full account whose every note is full. */
  jsonBytes: 150 * MB,
  previewRows: 10,
} as const;
