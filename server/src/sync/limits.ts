const KIBIBYTE = 1024;

export const MAX_PUSH_BYTES = 1024 * KIBIBYTE;

/** A phone's storage page of 50 such records stays under Android's row limit of 2 MB. */
export const MAX_RECORD_BYTES = 16 * KIBIBYTE;

export const MAX_ACCOUNT_RECORD_COUNT = 100_000;
export const MAX_ACCOUNT_BYTES = 32 * 1024 * KIBIBYTE;

export const MAX_PAGE_RECORD_COUNT = 500;
export const MAX_PAGE_BYTES = 256 * KIBIBYTE;
