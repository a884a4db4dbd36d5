/** Enough to hide a mobile network's round trips. A phone's HTTP stack would only queue more. */
export const UPLOADS_AT_ONCE = 4;

/** A failed file is sent again after 0.5, 1 and 2 seconds. */
export const UPLOAD_RETRIES = { retries: 3, minTimeout: 500 } as const;

/** A slow upload may take any time, but one that makes no progress for this long has failed. */
export const UPLOAD_STALL_MS = 60_000;
