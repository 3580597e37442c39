export const MAX_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_BATCH_ENTRIES = 1000;
export const MAX_EXPORTED_COMPLETIONS = 50_000;
export const MAX_STEPS_PER_TASK = 50;
// Above MAX_STEPS_PER_TASK, because a task's steps can be replaced while it is in progress.
export const MAX_STEP_PROMPT_KEYS = 200;
export const MAX_ROWS_PER_TEAM = {
  consumers: 1000,
  resources: 2000,
  tasks: 10_000,
};
export const MAX_ITEMS_PER_LIST = 500;
export const MAX_RECENT_MOVES = 10;
export const MAX_TEAMS_PER_ACCOUNT = 50;
export const MAX_NAME_LENGTH = 60;
export const MAX_SPOKEN_TEXT_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FILE_NAME_LENGTH = 255;

/** GET /sync sends each team's latest messages, and GET /messages the earlier ones. */
export const SYNCED_MESSAGE_COUNT = 100;
export const MESSAGE_PAGE_SIZE = 2 * SYNCED_MESSAGE_COUNT;

const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES = {
  picture: 10 * MEGABYTE,
  audio: 25 * MEGABYTE,
  video: 200 * MEGABYTE,
  document: 25 * MEGABYTE,
};
export const MAX_MEDIA_BYTES_PER_TEAM = 50 * 1024 * MEGABYTE;
export const MAX_RESERVED_REFS = 20_000;
export const MAX_MEDIA_SECONDS = { audio: 60, video: 120 };
export const MAX_PICTURE_SIDE_PIXELS = 1080;
