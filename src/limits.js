// Limits that users meet. Lengths count graphemes.
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_MEMBERS = 256;
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGES = 4;
/** How many the phone keeps, with their answers. */
export const MAX_ASSISTANT_QUESTIONS = 100;
export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_VOICE_SECONDS = 10 * 60;

/** A grapheme can hold any number of combining marks. The longest emoji has 35 bytes. */
export const MAX_BYTES_PER_GRAPHEME = 36;
