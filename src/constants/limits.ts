// The server enforces the same values.
export const MAX_BATCH_ENTRIES = 1000;
export const MAX_ITEMS_PER_LIST = 500;
export const MAX_RECENT_MOVES = 10;
export const MAX_NAME_LENGTH = 60;
export const MAX_SPOKEN_TEXT_LENGTH = 200;
export const MAX_STEPS_PER_TASK = 50;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 2000;
export const SYNCED_MESSAGE_COUNT = 100;

/** A caregiver can mark an item done on the days whose completions the phone keeps. */
export const MAX_BACKDATED_DAYS = 6;

export const PIN_DIGITS = 4;
export const PAIRING_CODE_DIGITS = 6;
export const SIGN_IN_CODE_DIGITS = 8;

// The server enforces the same media limits.
export const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_MEGABYTES = {
  picture: 10,
  audio: 25,
  video: 200,
  document: 25,
};
export const MAX_MEDIA_SECONDS = { audio: 60, video: 120 };
export const MAX_PICTURE_SIDE_PIXELS = 1080;
