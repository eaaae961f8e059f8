const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BYTES = 2 * MEGABYTE;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_PASSWORD_LENGTH = 8;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;
export const MAX_BULK_OUTLET_COUNT = 50_000;

export const MAX_AUDIT_LINE_COUNT = 2000;
export const MAX_AUDIT_PHOTO_COUNT = 10;
export const MAX_QUANTITY = 99_999;
export const MAX_PRICE = 999_999_999;

export const MAX_PHOTO_BYTES = 5 * MEGABYTE;
export const MAX_PHOTO_PIXELS = 16_000_000;
export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_QUALITY = 0.7;

export const MAX_FIX_ACCURACY_METERS = 100;
export const MAX_FIX_AGE_MS = 60_000;
export const FIX_TIMEOUT_MS = 30_000;
export const GEOFENCE_RADIUS_METERS = 300;
export const MAX_CLOCK_SKEW_MS = 10 * 60_000;

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_IMPORT_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_SHEET_ROW_COUNT = 1_048_576;
