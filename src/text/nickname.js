import {z} from 'zod';

import {displayNameSchema} from './schemas';

/** Blank text becomes null, which removes the nickname. */
export const nicknameSchema = z
  .string()
  .transform(text => text.trim() || null)
  .pipe(displayNameSchema.nullable());
