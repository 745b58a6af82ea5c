// Durations in milliseconds.

export const ACK_TIMEOUT_MS = 5_000;
export const COMMAND_RETRY_COUNT = 2;
export const WRITE_TIMEOUT_MS = 5_000;
export const CONNECT_TIMEOUT_MS = 10_000;
export const RECONNECT_INTERVAL_MS = 3_000;
export const HEARTBEAT_INTERVAL_MS = 5_000;
/** Silence after which the last status is shown as stale. */
export const STALE_STATUS_AGE_MS = 6_000;

export const SCAN_REFRESH_INTERVAL_MS = 1_000;
export const ADVERTISEMENT_EXPIRY_MS = 8_000;

export const LOCATION_TIMEOUT_MS = 10_000;
/** A fix taken earlier than this before the request is ignored. */
export const MAX_FIX_AGE_MS = 3_000;
/** A trip start or end belongs to a tap this long before it, which covers three attempts. */
export const TAP_MATCH_WINDOW_MS = 20_000;

/** Time that a payment app's result gets to arrive after Fiakr returns to the foreground. */
export const PAYMENT_RESULT_GRACE_MS = 1_500;
export const PAYMENT_QUERY_TIMEOUT_MS = 20_000;

export const STORAGE_RETRY_INTERVAL_MS = 2_000;
/** Minimum pause before the outbox and the trip log are tried again after a failure. */
export const BACKLOG_RETRY_INTERVAL_MS = 2_000;
/** Taps on the meter controls are ignored for this long after a state change. */
export const TAP_GUARD_MS = 600;
