// The server enforces the same values.
export const MAX_BATCH_ENTRIES = 1000;
export const MAX_ITEMS_PER_LIST = 500;
export const MAX_RECENT_MOVES = 10;
export const MAX_NAME_LENGTH = 60;

export const PIN_DIGITS = 4;
export const PAIRING_CODE_DIGITS = 6;
export const SIGN_IN_CODE_DIGITS = 8;
