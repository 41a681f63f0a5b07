import {z} from 'zod';

import {displayNameSchema, normalizeName} from './schemas';

/** Blank text becomes null, which removes the nickname. */
export const nicknameSchema = z
  .string()
  .transform(text => normalizeName(text) || null)
  .pipe(displayNameSchema.nullable());
