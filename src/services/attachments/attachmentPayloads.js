import {z} from 'zod';

import {DAY_MS, SECOND_MS} from '../../durations';
import {getExtension, replaceExtension} from '../../text/fileNames';
import {truncateGraphemes} from '../../text/graphemes';
import {createNameSchema} from '../../text/schemas';
import {filePointerSchema} from '../files/fileService';
import {MAX_THUMBNAIL_BYTES} from '../files/mediaService';
import {MAX_LEVEL, WAVEFORM_LENGTH} from './waveform';

export const ATTACHMENT_TYPE = 'attachment';
/** From a recipient: the file is complete and verified. */
export const FILE_RECEIVED_TYPE = 'fileReceived';
/** From the sender: a file that it offered over a link is now on the server. */
export const FILE_UPLOADED_TYPE = 'fileUploaded';
/** From the sender: it deleted the only copy before the transfer ended. */
export const FILE_WITHDRAWN_TYPE = 'fileWithdrawn';

/** The body of the three types above. */
export const fileNoticeSchema = z.object({blobId: z.uuid()});

/** `groupId` makes a member's removal cancel the notices that are queued for them. */
export const createFileNotice = (conversation, blobId) => ({
  blobId,
  groupId: conversation.type === 'group' ? conversation.id : undefined,
});

const MAX_NAME_STEM_LENGTH = 240;
const MAX_NAME_LENGTH = 255;
const MAX_DIMENSION = 16384;
/** An MP4 of unknown duration states the largest integer. */
const MAX_DURATION_SECONDS = DAY_MS / SECOND_MS - 1;

const shortenName = name =>
  truncateGraphemes(replaceExtension(name, ''), MAX_NAME_STEM_LENGTH) +
  getExtension(name);

const dimensionSchema = z.int().positive().max(MAX_DIMENSION).optional();

/** What a bubble shows. The sender parses its own values too, so both phones show the same. */
export const descriptionSchema = z.object({
  name: z
    .string()
    .transform(shortenName)
    .pipe(createNameSchema(MAX_NAME_LENGTH))
    .catch('File'),
  mime: z
    .string()
    .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
    .catch('application/octet-stream'),
  width: dimensionSchema,
  height: dimensionSchema,
  durationSeconds: z
    .number()
    .nonnegative()
    .max(MAX_DURATION_SECONDS)
    .catch(0)
    .optional(),
  waveform: z
    .array(z.int().min(0).max(MAX_LEVEL))
    .max(WAVEFORM_LENGTH)
    .optional(),
});

export const attachmentShape = {
  kind: z.enum(['image', 'video', 'file', 'voice']),
  description: descriptionSchema,
  pointer: filePointerSchema,
  thumbnail: z
    .base64()
    .max((MAX_THUMBNAIL_BYTES / 3) * 4)
    .optional(),
};
