export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  imagePixels: 100_000_000,
  photoEdgePx: 2048,
  resumableAboveBytes: 2 * 1024 * 1024,
  jsonBodyBytes: 256 * 1024,
  socketFrameBytes: 64 * 1024,
  pageSize: 50,
  maxPageSize: 200,
  mapPins: 5000,
  nameChars: 200,
  addressChars: 500,
  noteChars: 10_000,
  barcodeChars: 8000,
  historyEntriesPerJob: 20_000,
  goodAccuracyM: 100,
  clockSkewMs: 5 * 60_000,
  nonServedAttempts: 3,
  substituteDescriptionChars: 5,
} as const;

export const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type FileType = (typeof FILE_TYPES)[number];
