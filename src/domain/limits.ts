/** Text limits count grapheme clusters; see `countGraphemes`. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_PLACE_NAME_LENGTH = 200;

export const MAX_PHOTO_COUNT = 30;
export const MAX_REMINDER_OFFSET_DAYS = 30;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;
