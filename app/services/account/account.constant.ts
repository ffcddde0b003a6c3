export const PIN_LENGTH = 6
export const MAX_PIN_ATTEMPT_COUNT = 5
export const PIN_LOCKOUT_MS = 60_000
export const COPIED_SECRET_LIFETIME_MS = 60_000
